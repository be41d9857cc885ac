const { name, slug, scheme, version, orientation, userInterfaceStyle } =
  require('../app.json').expo;

// Expo Go and the browser need none of the native build settings.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: true },
  plugins: [['expo-router', { sitemap: false }]],
};
