import mapValues from 'lodash/mapValues.js';
import { DefaultTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors.js';
import { FONT_FAMILIES, TYPOGRAPHY } from './tokens.js';

// Each Inter weight is its own family, so a fontWeight would make Android synthesise bold.
const FONTS = mapValues(DefaultTheme.fonts, (font, variant) => ({
  ...font,
  fontFamily: FONT_FAMILIES.regular,
  fontWeight: 'normal',
  letterSpacing: font.fontSize >= 22 ? -0.4 : 0,
  ...TYPOGRAPHY[variant],
}));

/** A tone is a colour's meaning. `accent` is for text and icons on a plain surface. */
function createTones(colors) {
  const createTone = (accent, container, onContainer) => ({ accent, container, onContainer });
  return {
    neutral: createTone(colors.onSurfaceVariant, colors.surfaceVariant, colors.onSurface),
    action: createTone(colors.primary, colors.primaryContainer, colors.onPrimaryContainer),
    success: createTone(colors.secondary, colors.secondaryContainer, colors.onSecondaryContainer),
    warning: createTone(colors.tertiary, colors.tertiaryContainer, colors.onTertiaryContainer),
    urgent: createTone(colors.error, colors.errorContainer, colors.onErrorContainer),
  };
}

// Paper's Babel plugin cannot resolve MD3LightTheme or MD3DarkTheme, and bundles all of Paper.
function createTheme(colors, { dark }) {
  return {
    ...DefaultTheme,
    dark,
    fonts: FONTS,
    tones: createTones(colors),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      elevation: mapValues(DefaultTheme.colors.elevation, () => colors.surface),
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, { dark: false });
export const DARK_THEME = createTheme(DARK_COLORS, { dark: true });
