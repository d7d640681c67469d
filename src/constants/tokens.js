export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { chip: 8, input: 12, card: 16, sheet: 28, button: 24, round: 999 };

export const MIN_TOUCH_SIZE = 48;

/** Text in a bar that does not scroll stops growing here, as in the platforms' own bars. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const MOTION_DURATION_MS = 200;

export const DOUBLE_TAP_TIMEOUT_MS = 350;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  displaySmall: { fontSize: 40, lineHeight: 48, fontFamily: FONT_FAMILIES.semibold },
  headlineMedium: { fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILIES.bold },
  titleLarge: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  titleMedium: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  bodyLarge: { fontSize: 17, lineHeight: 26, fontFamily: FONT_FAMILIES.regular },
  bodyMedium: { fontSize: 15, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  bodySmall: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  labelLarge: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  labelMedium: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.semibold },
  labelSmall: { fontSize: 11, lineHeight: 14, fontFamily: FONT_FAMILIES.regular },
};
