import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '../../../shared/components/Notice.jsx';
import Sheet from '../../../shared/components/Sheet.jsx';
import { JoinHouseholdSheet } from '../../household/index.js';
import { selectPendingChanges, selectUser } from '../../sync/index.js';

export default function JoinWhileSoloSheet({ onClose }) {
  const { t } = useTranslation();
  const { displayName } = useSelector(selectUser);
  const pendingCount = useSelector(selectPendingChanges).length;

  // Pending changes name the old household, which joining deletes.
  if (pendingCount > 0) {
    return (
      <Sheet title={t('household.join')} onClose={onClose}>
        <Notice message={t('settings.joinBlocked', { count: pendingCount })} />
      </Sheet>
    );
  }
  return (
    <JoinHouseholdSheet displayName={displayName} help={t('settings.joinHelp')} onClose={onClose} />
  );
}
