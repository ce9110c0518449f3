import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import AppIcon from '../../../shared/components/AppIcon.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import { useAppearance } from '../../../shared/theme/appearance.jsx';
import { RADIUS, SPACE } from '../../../shared/theme/tokens.js';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 96;
const MAX_DISTANCE = 136;

function ActionHint({ icon, tone, label, style }) {
  const { colors } = useAppearance();
  return (
    <View style={[styles.hint, { backgroundColor: colors[tone] }, style]}>
      <AppIcon icon={icon} color="onFill" />
      <AppText variant="label" color="onFill">
        {label}
      </AppText>
    </View>
  );
}

/** Swiping right completes; swiping left skips, if `onSkip` is given. */
export default function SwipeActions({ onComplete, onSkip, renderRow }) {
  const { t } = useTranslation();
  const returnDuration = useAppearance().durations.rowExit;
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const minOffset = onSkip ? -MAX_DISTANCE : 0;

  function runAction(distance) {
    if (distance >= TRIGGER_DISTANCE) onComplete();
    if (distance <= -TRIGGER_DISTANCE) onSkip();
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) =>
      offset.set(Math.min(MAX_DISTANCE, Math.max(minOffset, translationX))),
    )
    .onEnd((event, wasReleased) => {
      if (wasReleased) scheduleOnRN(runAction, offset.get());
      offset.set(
        withTiming(0, { duration: returnDuration }, () => scheduleOnRN(setIsSwiping, false)),
      );
    });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {isSwiping && (
        <View aria-hidden style={styles.hints}>
          <ActionHint icon={Check} tone="success" label={t('chores.complete')} />
          <ActionHint
            icon={SkipForward}
            tone="info"
            label={t('today.skip')}
            style={styles.trailingHint}
          />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{renderRow(isSwiping)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  hints: {
    position: 'absolute',
    inset: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  trailingHint: { justifyContent: 'flex-end' },
});
