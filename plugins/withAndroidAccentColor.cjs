const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

function addThemeItem(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

// The date and time dialogs and the text selection handles use it. AppCompat's default is teal.
module.exports = (config, { lightColor, darkColor }) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(lightColor)],
    [withAndroidColorsNight, createColorMod(darkColor)],
    [withAndroidStyles, addThemeItem],
  ]);
