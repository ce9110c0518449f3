import { getZonedTime } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../shared/components/AppText.jsx';
import Sheet from '../../../shared/components/Sheet.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { CompletionEntry } from '../../chores/index.js';
import { useMemberLabels } from '../../household/index.js';
import { selectTimeZone } from '../../sync/index.js';

export default function DayLogSheet({ completions, onClose }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { getAuthorName } = useMemberLabels();
  const timeZone = useSelector(selectTimeZone);

  const describeAuthor = ({ completedBy, completedAt }) =>
    t('chores.atTime', {
      text: getAuthorName(completedBy),
      time: formatTime(getZonedTime(completedAt, timeZone)),
    });

  return (
    <Sheet title={t('today.logTitle')} onClose={onClose}>
      {completions.length === 0 ? (
        <AppText color="textSecondary">{t('today.logEmpty')}</AppText>
      ) : (
        <View role="list">
          {completions.map((completion) => (
            <CompletionEntry
              key={completion.id}
              completion={completion}
              title={completion.choreTitle ?? t('sync.untitledChore')}
              detail={describeAuthor(completion)}
              isLast={completion === completions.at(-1)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
