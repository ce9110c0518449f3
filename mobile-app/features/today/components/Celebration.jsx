import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import MugsMark from '../../../shared/components/MugsMark.jsx';
import { useAppearance } from '../../../shared/theme/appearance.jsx';
import { RADIUS } from '../../../shared/theme/tokens.js';

const CONFETTI_COUNT = 12;
const CONFETTI_COLORS = ['firstMember', 'secondMember', 'success'];
const GROW_KEYFRAMES = {
  from: { opacity: 0, transform: [{ scale: 0.4 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
};

const CONFETTI = Array.from({ length: CONFETTI_COUNT }, (_, index) => ({
  color: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
  transform: [
    { rotate: `${(360 * index) / CONFETTI_COUNT}deg` },
    { translateY: index % 2 === 0 ? 60 : 68 },
  ],
}));

/** The two mugs in a burst of confetti. */
export default function Celebration() {
  const { colors, durations } = useAppearance();
  const growStyle = {
    animationName: GROW_KEYFRAMES,
    animationDuration: 2 * durations.standard,
    animationTimingFunction: 'ease-out',
  };

  return (
    <Animated.View aria-hidden style={[styles.burst, growStyle]}>
      {CONFETTI.map(({ color, transform }, index) => (
        <View
          key={index}
          style={[styles.confetti, { backgroundColor: colors[color], transform }]}
        />
      ))}
      <View style={[styles.disc, { backgroundColor: colors.brandTint }]}>
        <MugsMark size={72} colors={colors} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { width: 144, height: 144, alignItems: 'center', justifyContent: 'center' },
  confetti: { position: 'absolute', width: 4, height: 9, borderRadius: RADIUS.pill },
  disc: { padding: 12, borderRadius: RADIUS.pill },
});
