import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/appearance.jsx';
import { RADIUS, SHADOW, SPACE } from '../theme/tokens.js';
import Touchable from './Touchable.jsx';

/** A `card` stacks its children and a `row` lines them up. With `onPress` it needs a `label`. */
export default function Surface({ variant = 'card', style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.divider };
  return <Container {...props} style={[styles[variant], colorStyle, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.medium,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW.low,
  },
});
