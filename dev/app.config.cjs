const { name, slug, scheme, userInterfaceStyle, experiments } = require('../app.config.js');

// Native settings come from the root app config, from which the development build is made.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
