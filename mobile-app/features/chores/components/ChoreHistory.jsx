import { getZonedDate, getZonedTime } from '@twomugs/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import { selectUserId } from '../../auth/index.js';
import { useMemberLabels } from '../../household/index.js';
import { ListenerNotice, selectTimeZone, useCompletions } from '../../sync/index.js';
import { describeDateTime } from '../describeChore.js';
import { useWording } from '../hooks/useWording.js';
import CompletionEntry from './CompletionEntry.jsx';

const HISTORY_LENGTH = 10;

function describeCompletion(
  { completedAt, occurrenceDate, throughDate },
  { timeZone, today },
  wording,
) {
  const { t, formatters } = wording;
  const date = getZonedDate(completedAt, timeZone);
  const when = describeDateTime(
    { date, time: getZonedTime(completedAt, timeZone), today },
    wording,
  );
  const from = formatters.formatDate(occurrenceDate, today);

  if (throughDate > occurrenceDate) {
    return t('chores.forDateRange', {
      when,
      from,
      through: formatters.formatDate(throughDate, today),
    });
  }
  return occurrenceDate === date ? when : t('chores.forDate', { when, date: from });
}

export default function ChoreHistory({ chore, today, onUndo }) {
  const wording = useWording();
  const { t } = wording;
  const { getAuthorName } = useMemberLabels();
  const userId = useSelector(selectUserId);
  const timeZone = useSelector(selectTimeZone);
  const { completions, listener } = useCompletions({ choreId: chore.id, maxCount: HISTORY_LENGTH });
  const ownLatest = completions.find(
    ({ id, completedBy }) => id === chore.lastCompletionId && completedBy === userId,
  );

  return (
    <Surface>
      <AppText variant="heading" headingLevel={2}>
        {t('chores.history')}
      </AppText>
      <ListenerNotice listener={listener} offlineMessage={t('chores.historyOffline')} />
      {listener.isLoaded && completions.length === 0 && (
        <AppText variant="detail" color="textSecondary">
          {t('chores.historyEmpty')}
        </AppText>
      )}
      {ownLatest && (
        <ActionButton
          label={ownLatest.kind === 'done' ? t('chores.markNotDone') : t('chores.markNotSkipped')}
          icon={Undo2}
          variant="tinted"
          isCompact
          onPress={() => onUndo(ownLatest)}
        />
      )}
      {completions.length > 0 && (
        <View role="list" aria-label={t('chores.history')}>
          {completions.map((completion) => (
            <CompletionEntry
              key={completion.id}
              completion={completion}
              title={getAuthorName(completion.completedBy)}
              detail={describeCompletion(completion, { timeZone, today }, wording)}
              isLast={completion === completions.at(-1)}
            />
          ))}
        </View>
      )}
    </Surface>
  );
}
