import { isRepeating } from '@twomugs/domain';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../shared/components/AppText.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import { useMemberLabels } from '../../household/index.js';
import { describeSchedule } from '../describeChore.js';
import { useWording } from '../hooks/useWording.js';

function Fact({ label, value, isWide }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={isWide ? styles.wideFact : styles.fact}
    >
      <AppText variant="caption" color="textFaint">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

export default function ChoreFacts({ chore, today }) {
  const wording = useWording();
  const { t, formatters } = wording;
  const { getAssigneeLabel, getAuthorName } = useMemberLabels();

  return (
    <Surface style={styles.facts}>
      <Fact
        isWide
        label={t('chores.scheduleLabel')}
        value={describeSchedule(chore, today, wording)}
      />
      <Fact label={t('chores.assignee')} value={getAssigneeLabel(chore.assignee)} />
      <Fact label={t('chores.reminder')} value={t(`chores.reminderOption.${chore.reminder}`)} />
      {isRepeating(chore) && (
        <Fact label={t('chores.startDate')} value={formatters.formatDate(chore.startDate, today)} />
      )}
      <Fact label={t('chores.createdBy')} value={getAuthorName(chore.createdBy)} />
      {chore.notes !== '' && <Fact isWide label={t('chores.notes')} value={chore.notes} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: 2 },
  wideFact: { width: '100%', gap: 2 },
});
