/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'FeatherturnWatch',
  displayName: 'Featherturn',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../../assets/icon.png',
  colors: { $accent: '#CDF45A' },
  frameworks: ['CoreMotion', 'HealthKit', 'SwiftUI', 'WatchConnectivity', 'WatchKit'],
};
