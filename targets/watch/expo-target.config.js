/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'CircletakeWatch',
  displayName: 'Circletake',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '9.0',
  icon: '../../assets/images/icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity', 'WatchKit'],
};
