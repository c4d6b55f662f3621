module.exports = {
  type: 'watch',
  name: 'PickupWatch',
  displayName: 'Pickup',
  deploymentTarget: '10.0',
  icon: '../../mobile/assets/icon.png',
  colors: { $accent: '#f08a3c' },
  frameworks: ['HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
