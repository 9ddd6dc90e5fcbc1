const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
  extra: { router: { sitemap: false } },
};
