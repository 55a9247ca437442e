module.exports = {
  name: 'Circletake',
  slug: 'circletake',
  version: require('../package.json').version,
  scheme: 'circletake',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/images/logo.png' },
  experiments: { reactCompiler: true },
};
