import { createContext, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DARK_COLORS, LIGHT_COLORS } from './colors.js';
import { DURATION_MS } from './tokens.js';

const ZERO_DURATIONS = Object.fromEntries(Object.keys(DURATION_MS).map((name) => [name, 0]));
const AppearanceContext = createContext(null);

/** `colors`, `scheme` and `durations`. With reduced motion every duration is 0. */
export const useAppearance = () => use(AppearanceContext);
export const useColors = () => useAppearance().colors;

export function AppearanceProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  const appearance = useMemo(
    () => ({
      scheme,
      colors: scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
      durations: isMotionReduced ? ZERO_DURATIONS : DURATION_MS,
    }),
    [scheme, isMotionReduced],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
