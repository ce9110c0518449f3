import { isRepeating } from '@twomugs/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import AppText from '../../../shared/components/AppText.jsx';
import IconLabel from '../../../shared/components/IconLabel.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import Touchable from '../../../shared/components/Touchable.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { DOUBLE_TAP_WINDOW_MS } from '../../../shared/hooks/useDoubleTapGuard.js';
import { useAppearance } from '../../../shared/theme/appearance.jsx';
import { RADIUS, SPACE } from '../../../shared/theme/tokens.js';
import { MemberAvatar, useMemberLabels } from '../../household/index.js';
import { ChoreSyncLabel, selectChoreSyncStatus } from '../../sync/index.js';
import CompletionRing from './CompletionRing.jsx';
import SwipeActions from './SwipeActions.jsx';

/** @param {{ lateness: string | null, isExiting: boolean }} props */
function TodayRow({ chore, lateness, isExiting, onComplete, onSkip, onOpen }) {
  const { t } = useTranslation();
  const { durations } = useAppearance();
  const { formatTime } = useFormatters();
  const { getAssigneeLabel } = useMemberLabels();
  const syncStatus = useSelector((state) => selectChoreSyncStatus(state, chore.id));

  const time = chore.dueTime && formatTime(chore.dueTime);
  const frequency =
    isRepeating(chore) && t(`chores.every.${chore.repeat}`, { count: chore.interval });
  const spokenFacts = [
    chore.title,
    lateness,
    time,
    frequency,
    getAssigneeLabel(chore.assignee),
    syncStatus && t(`sync.status.${syncStatus}`),
  ];
  const actions = {
    complete: () => onComplete(chore),
    ...(isRepeating(chore) && { skip: () => onSkip(chore) }),
  };

  // The fade ends as the list closes the gap. A repeating chore then reappears at its next date.
  const exitStyle = {
    opacity: isExiting ? 0 : 1,
    transitionProperty: 'opacity',
    transitionDuration: durations.rowExit,
    transitionDelay: isExiting ? DOUBLE_TAP_WINDOW_MS - durations.rowExit : 0,
  };

  // A mouse drag ends in a click, which must not open the chore.
  const renderCard = (isSwiping) => (
    <Surface variant="row" style={styles.row}>
      <CompletionRing
        label={chore.title}
        isChecked={isExiting}
        isOverdue={Boolean(lateness)}
        onPress={actions.complete}
      />
      <Touchable
        label={spokenFacts.filter(Boolean).join(', ')}
        accessibilityActions={Object.keys(actions).map((name) => ({
          name,
          label: t(`chores.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.()}
        disabled={isSwiping}
        onPress={() => onOpen(chore)}
        style={styles.body}
      >
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={isExiting ? 'textFaint' : 'text'}
            style={isExiting && styles.struck}
          >
            {chore.title}
          </AppText>
          <View style={styles.facts}>
            {lateness && <IconLabel icon={CircleAlert} color="danger" text={lateness} />}
            {time && <IconLabel icon={Clock} text={time} />}
            {frequency && <IconLabel icon={Repeat} text={frequency} />}
            <ChoreSyncLabel status={isExiting ? null : syncStatus} />
          </View>
        </View>
        <MemberAvatar userId={chore.assignee} />
      </Touchable>
    </Surface>
  );

  return (
    <Animated.View style={[styles.slot, exitStyle]}>
      <SwipeActions onComplete={actions.complete} onSkip={actions.skip} renderRow={renderCard} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingBottom: SPACE.sm },
  row: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  body: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingRight: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, gap: 2 },
  struck: { textDecorationLine: 'line-through' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 2 },
});

export default memo(TodayRow);
