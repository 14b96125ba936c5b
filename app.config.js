module.exports = {
  name: 'Yadgar',
  slug: 'yadgar',
  scheme: 'yadgar',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: 'app.yadgar',
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: {
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.yadgar'],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.security.application-groups': ['group.app.yadgar'],
    },
  },
  android: { package: 'app.yadgar', permissions: ['android.permission.USE_EXACT_ALARM'] },
  plugins: [['expo-router', { sitemap: false }], 'expo-notifications', '@bacons/apple-targets'],
};
