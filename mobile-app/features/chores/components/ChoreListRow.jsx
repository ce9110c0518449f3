import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppIcon from '../../../shared/components/AppIcon.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import { SPACE } from '../../../shared/theme/tokens.js';
import { MemberAvatar, useMemberLabels } from '../../household/index.js';
import { ChoreSyncLabel, selectChoreSyncStatus } from '../../sync/index.js';
import { describeSchedule } from '../describeChore.js';
import { useWording } from '../hooks/useWording.js';

function ChoreListRow({ chore, today, onOpen }) {
  const wording = useWording();
  const { getAssigneeLabel } = useMemberLabels();
  const syncStatus = useSelector((state) => selectChoreSyncStatus(state, chore.id));
  const schedule = describeSchedule(chore, today, wording);

  return (
    <Surface
      variant="row"
      label={[chore.title, schedule, getAssigneeLabel(chore.assignee)].join(', ')}
      onPress={() => onOpen(chore)}
      style={styles.row}
    >
      <MemberAvatar userId={chore.assignee} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{chore.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {schedule}
        </AppText>
        <ChoreSyncLabel status={syncStatus} />
      </View>
      <AppIcon icon={ChevronRight} color="textFaint" />
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12, marginBottom: SPACE.sm },
  text: { flex: 1, gap: 2 },
});

export default memo(ChoreListRow);
