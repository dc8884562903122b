const APPLICATION_ID = 'com.featherturn.app';
const ICON_BACKGROUND_COLOR = '#0E4D38';

module.exports = {
  name: 'Featherturn',
  slug: 'featherturn',
  scheme: 'featherturn',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, adaptiveIcon: { backgroundColor: ICON_BACKGROUND_COLOR } },
};
