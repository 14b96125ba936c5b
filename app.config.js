/** docs/building.md gives the reason for each permission and entitlement. */
const { ios: englishStrings } = require('./assets/locales/en.json');
const { BLOCKED_PERMISSIONS } = require('./plugins/blockedPermissions');

const ACCENT_COLOR = '#94527A';

const LOCALES = {
  en: './assets/locales/en.json',
  ar: './assets/locales/ar.json',
  ckb: './assets/locales/ckb.json',
};

module.exports = {
  name: 'Yadgar',
  slug: 'yadgar',
  scheme: 'yadgar',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  locales: LOCALES,
  // expo-updates only reloads the app, after a change of layout direction or time zone.
  updates: { enabled: false },
  ios: {
    bundleIdentifier: 'app.yadgar',
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.yadgar'],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.security.application-groups': ['group.app.yadgar'],
    },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // Apple's reason code for user defaults that are shared within an app group.
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: 'app.yadgar',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    // Mods run in reverse order, so the first two see what the libraries have added.
    './plugins/withoutPushEntitlement',
    './plugins/withoutBackgroundFetch',
    './plugins/withDebugInternet',
    './plugins/withExactAlarms',
    './plugins/withIosSourceMap',
    './plugins/withSceneLifecycle',
    // 10,000 events with every field and list at its limit take about 1.3 GB in Arabic script.
    ['./plugins/withStorageLimit', { maxMegabytes: 2048 }],
    ['expo-router', { sitemap: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT_COLOR }],
    ['expo-contacts', { contactsPermission: englishStrings.NSContactsUsageDescription }],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: englishStrings.NSCalendarsWriteOnlyAccessUsageDescription,
        // iOS 16 has no write-only access.
        calendarPermission: englishStrings.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    // On iOS, `supportsRTL` and `forcesRTL` would overwrite the app's own direction at each start.
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 192,
        backgroundColor: '#F5F5F5',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#121316' },
      },
    ],
    'expo-background-task',
    '@bacons/apple-targets',
  ],
};
