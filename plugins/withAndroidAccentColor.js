const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: NAME, value });
    return config;
  };
}

function addThemeItem(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: NAME,
    value: `@color/${NAME}`,
  });
  return config;
}

/** Sets the colour of Android's dialogs, pickers and text cursor, which is teal by default. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, addThemeItem);
};
