const { version } = require('../../frontend/package.json');

module.exports = {
  name: 'Beatbook',
  slug: 'beatbook',
  scheme: 'beatbook',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../../frontend/assets/icon.png' },
};
