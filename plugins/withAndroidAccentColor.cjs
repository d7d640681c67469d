const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const name = 'colorAccent';

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name,
      value,
    });
    return modConfig;
  };
}

function addThemeItem(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name,
    value: `@color/${name}`,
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
