const MAX_LISTED_ACTIVITIES = 2;

function describeActivities(activities, { t, partnerName }) {
  const name = partnerName ?? t('sync.unnamedPartner');
  if (activities.length > MAX_LISTED_ACTIVITIES) {
    return t('sync.activitySummary', { name, count: activities.length });
  }
  return activities
    .map(({ action, title }) =>
      t(`sync.activity.${action}`, { name, title: title ?? t('sync.untitledChore') }),
    )
    .join('\n');
}

/**
 * @param {import('./engine/interfaces.js').SyncNotice} notice
 * @returns {import('../../shared/services/toastQueue.js').ToastEntry}
 */
export function describeSyncNotice(notice, { t, partnerName }) {
  const { type, change } = notice;
  switch (type) {
    // Using the change's id replaces that change's Undo entry.
    case 'changeDropped': {
      const group = change.action === 'undo' ? 'undoConflict' : 'conflict';
      return {
        id: change.id,
        tone: 'info',
        title: change.title,
        message: t(`sync.${group}.${notice.reason}`),
      };
    }
    case 'changeRejected':
      return { id: change.id, tone: 'danger', title: change.title, message: t('sync.rejected') };
    case 'partnerActivity':
      return {
        id: type,
        tone: 'info',
        message: describeActivities(notice.activities, { t, partnerName }),
      };
    case 'householdChangesDropped':
      return {
        id: type,
        tone: 'info',
        message: t('sync.householdChangesDropped', { count: notice.count }),
      };
    case 'storageFailed':
      return { id: type, tone: 'danger', message: t('sync.storageFailed') };
    default:
      throw new RangeError(`Unknown sync notice type ${type}`);
  }
}
