/** The design tokens. nativewind, Paper and the navigators all read this file. */

const light = {
  background: '#F4F3F7',
  surface: '#FFFFFF',
  raised: '#E9E7EF',
  sheet: '#FFFFFF',
  border: '#DEDBE6',
  outline: '#8A8796',
  foreground: '#111014',
  muted: '#5B5966',
  inverse: '#FFFFFF',
  onFill: '#FFFFFF',
  brand: '#5429E0',
  brandTint: '#ECE6FD',
  brandFill: '#5429E0',
  danger: '#C4161C',
  dangerTint: '#FDE8E8',
  dangerFill: '#C4161C',
  warning: '#8A5200',
  warningTint: '#FDF0D9',
  success: '#0B6E2B',
  successTint: '#E0F4E5',
  successFill: '#0B6E2B',
  info: '#1F45D6',
  infoTint: '#E4EAFD',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#000000',
  surface: '#16151A',
  raised: '#26242C',
  sheet: '#1B1A20',
  border: '#302E38',
  outline: '#726F7E',
  foreground: '#FFFFFF',
  muted: '#A5A2B0',
  inverse: '#111014',
  onFill: '#FFFFFF',
  brand: '#B9A5FF',
  brandTint: '#241A4A',
  brandFill: '#6338F0',
  danger: '#FF7A75',
  dangerTint: '#3D1213',
  dangerFill: '#C4161C',
  warning: '#F5B94F',
  warningTint: '#382708',
  success: '#5AD67D',
  successTint: '#0D2E18',
  successFill: '#0B6E2B',
  info: '#8FA8FF',
  infoTint: '#141F4D',
};

export const COLORS = {light, dark};

export const RADII = {button: 14, card: 18, sheet: 32};

/** PostScript names of the files in src/assets/fonts. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** Paper's type roles, set in Inter. */
export const TYPE_SCALE = {
  displayLarge: {
    fontFamily: FONTS.bold,
    fontSize: 57,
    lineHeight: 64,
    letterSpacing: -1,
  },
  displayMedium: {
    fontFamily: FONTS.bold,
    fontSize: 45,
    lineHeight: 52,
    letterSpacing: -1,
  },
  displaySmall: {
    fontFamily: FONTS.bold,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -0.5,
  },
  headlineLarge: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 40,
    letterSpacing: -0.5,
  },
  headlineSmall: {
    fontFamily: FONTS.bold,
    fontSize: 24,
    lineHeight: 32,
    letterSpacing: -0.25,
  },
  titleLarge: {
    fontFamily: FONTS.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.25,
  },
  titleMedium: {
    fontFamily: FONTS.semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: 0,
  },
  bodyLarge: {
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: 0,
  },
  bodyMedium: {
    fontFamily: FONTS.regular,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0,
  },
  bodySmall: {
    fontFamily: FONTS.regular,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0,
  },
  labelLarge: {
    fontFamily: FONTS.semibold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0,
  },
  labelMedium: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0,
  },
};

export const MOTION_DURATION_MS = 180;
