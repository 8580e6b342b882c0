const { version } = require('../../frontend/package.json');

module.exports = {
  name: 'Beatbook',
  slug: 'beatbook',
  scheme: 'beatbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: {
    hasAndroidMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
  },
};
