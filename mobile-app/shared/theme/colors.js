// Every text color has a contrast of at least 4.5 on `page`, `card` and its own tint.

const SHARED_COLORS = {
  welcomeGradient: ['#7C3AED', '#6D28D9'],
  onGradient: '#FFFFFF',
  frost: 'rgba(255, 255, 255, 0.92)',
  frostEdge: 'rgba(255, 255, 255, 0.22)',
  onSecondMember: '#0F071A',
  switchThumb: '#FFFFFF',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: '#FDFBFD',
  card: '#FFFFFF',
  inset: '#F5F5F5',
  text: '#1E293B',
  textSecondary: '#475569',
  textFaint: '#5E718D',
  brand: '#7C3AED',
  brandTint: '#F5F2FE',
  danger: '#DC1313',
  dangerTint: '#FEF0F0',
  success: '#0B7F59',
  successTint: '#EBF9F5',
  info: '#1F75AF',
  infoTint: '#EEF7FC',
  outline: '#7C8EA8',
  divider: '#ECE8F4',
  onFill: '#FFFFFF',
  firstMember: '#7C3AED',
  secondMember: '#C27C00',
  eitherMember: '#334155',
  scrim: 'rgba(15, 7, 26, 0.5)',
  glass: 'rgba(255, 255, 255, 0.86)',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  page: '#0F071A',
  card: '#1A1A2E',
  inset: '#16213E',
  text: '#F1F5F9',
  textSecondary: '#A1AFC4',
  textFaint: '#7D8CA0',
  brand: '#A78BFA',
  brandTint: '#2C254E',
  danger: '#F26262',
  dangerTint: '#3C2132',
  success: '#10B981',
  successTint: '#18333B',
  info: '#3D9DDD',
  infoTint: '#1E2E4A',
  outline: '#5C6E87',
  divider: '#2B2A45',
  onFill: '#0F071A',
  firstMember: '#A78BFA',
  secondMember: '#F5A524',
  eitherMember: '#E2E8F0',
  scrim: 'rgba(0, 0, 0, 0.7)',
  glass: 'rgba(26, 26, 46, 0.9)',
};

// The logo carries no text, so it can use the brighter amber on a light ground.
export const LOGO_COLORS = {
  firstMember: LIGHT_COLORS.firstMember,
  secondMember: DARK_COLORS.secondMember,
};
