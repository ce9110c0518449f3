export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const RADIUS = { badge: 10, control: 16, card: 24, sheet: 32, pill: 999 };
export const DURATION_MS = { press: 100, rowExit: 200, sheet: 250, standard: 300 };

export const MIN_TARGET_SIZE = 44;
export const TAB_BAR = { height: 56, sideMargin: 20, bottomMargin: 12, clearance: 100 };

/** Keeps a column readable on a tablet. */
export const CENTERED_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' };

export const SHADOW = {
  low: '0 2px 8px rgba(139, 92, 246, 0.05)',
  medium: '0 4px 16px rgba(139, 92, 246, 0.08)',
  high: '0 8px 30px rgba(139, 92, 246, 0.12)',
};

export const TEXT_STYLES = {
  display: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
};
