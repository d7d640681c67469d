import mapValues from 'lodash/mapValues.js';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors.js';
import { FONT_FAMILIES, TYPOGRAPHY } from './tokens.js';

// Each Inter weight is its own family, so a fontWeight would make Android synthesise bold.
const FONTS = mapValues(MD3LightTheme.fonts, (font, variant) => ({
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

function createTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts: FONTS,
    tones: createTones(colors),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.primaryContainer,
      elevation: mapValues(baseTheme.colors.elevation, () => colors.surface),
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);
