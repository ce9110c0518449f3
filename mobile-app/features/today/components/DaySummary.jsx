import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import AppIcon from '../../../shared/components/AppIcon.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import { useAppearance } from '../../../shared/theme/appearance.jsx';
import { RADIUS, SPACE } from '../../../shared/theme/tokens.js';
import { selectMembers } from '../../household/index.js';
import DayLogSheet from './DayLogSheet.jsx';

/** Today's completed and remaining counts, with a bar segment per member. Opens the day's log. */
function DaySummary({ completions, remainingCount }) {
  const { t } = useTranslation();
  const { colors, durations } = useAppearance();
  const members = useSelector(selectMembers);
  const [isLogOpen, setIsLogOpen] = useState(false);
  const doneCompletions = completions.filter(({ kind }) => kind === 'done');
  const summary = t('today.summary', { doneCount: doneCompletions.length, remainingCount });

  function getSegmentStyle({ id, color }) {
    const memberCount = doneCompletions.filter(({ completedBy }) => completedBy === id).length;
    return {
      width: `${(100 * memberCount) / Math.max(1, doneCompletions.length + remainingCount)}%`,
      backgroundColor: colors[color],
      transitionProperty: 'width',
      transitionDuration: durations.standard,
    };
  }

  return (
    <>
      <Surface
        variant="row"
        label={summary}
        accessibilityHint={t('today.logTitle')}
        onPress={() => setIsLogOpen(true)}
      >
        <View style={styles.summary}>
          <AppText variant="label">{summary}</AppText>
          <View style={[styles.track, { backgroundColor: colors.divider }]}>
            {members.map((member) => (
              <Animated.View key={member.id} style={getSegmentStyle(member)} />
            ))}
          </View>
        </View>
        <AppIcon icon={ChevronRight} color="textFaint" />
      </Surface>
      {isLogOpen && <DayLogSheet completions={completions} onClose={() => setIsLogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: SPACE.sm, paddingBottom: SPACE.xs },
  track: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.pill },
});

export default memo(DaySummary);
