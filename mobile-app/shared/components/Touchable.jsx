import { useState } from 'react';
import { Platform, Pressable } from 'react-native';
import { createAnimatedComponent } from 'react-native-reanimated';

import { useAppearance } from '../theme/appearance.jsx';

const AnimatedPressable = createAnimatedComponent(Pressable);

/** The base of every control: it has a role and a `label`, and shrinks while pressed. */
export default function Touchable({
  label,
  role = 'button',
  disabled = false,
  onPress,
  style,
  ...props
}) {
  const { durations } = useAppearance();
  const [isPressed, setIsPressed] = useState(false);

  // In a browser, Pressable answers the space bar only for the button role.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  const pressStyle = {
    transform: [{ scale: isPressed ? 0.96 : 1 }],
    transitionProperty: 'transform',
    transitionDuration: durations.press,
  };

  return (
    <AnimatedPressable
      {...props}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, pressStyle]}
    />
  );
}
