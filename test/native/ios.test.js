import { readGeneratedPlist, readGeneratedText } from './support/generatedFiles';

const USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSContactsUsageDescription',
];

const infoPlist = readGeneratedPlist('ios/Yadgar/Info.plist');
const expoPlist = readGeneratedPlist('ios/Yadgar/Supporting/Expo.plist');

function readLocalizedStrings(language) {
  const text = readGeneratedText(`ios/Yadgar/Supporting/${language}.lproj/InfoPlist.strings`);
  const matches = [...text.matchAll(/^(\w+) = "([^"]*)";$/gm)];
  return Object.fromEntries(matches.map(([, key, value]) => [key, value]));
}

describe('capabilities', () => {
  test('the entitlements are CloudKit and the app group, without push', () => {
    expect(readGeneratedPlist('ios/Yadgar/Yadgar.entitlements')).toEqual({
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.yadgar'],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.security.application-groups': ['group.app.yadgar'],
    });
  });

  test('the app can ask only for contacts and for adding calendar events', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual(USAGE_KEYS);
  });

  test('the only background work is that of expo-background-task', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('yadgar:// links open the app', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('yadgar');
  });
});

describe('scene life cycle', () => {
  test('the scene manifest names SceneDelegate', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  test('the project compiles SceneDelegate.swift', () => {
    expect(readGeneratedText('ios/Yadgar.xcodeproj/project.pbxproj')).toContain(
      'SceneDelegate.swift in Sources',
    );
  });

  test('the app delegate starts React Native, so a background launch needs no scene', () => {
    expect(readGeneratedText('ios/Yadgar/AppDelegate.swift')).toContain(
      'factory.startReactNative(',
    );
  });
});

describe('data', () => {
  test('device backups include the stored events', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readGeneratedPlist('ios/Yadgar/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('network services', () => {
  test('updates are disabled', () => {
    expect(expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('there is no update URL', () => {
    expect(expoPlist).not.toHaveProperty('EXUpdatesURL');
  });
});

describe('languages', () => {
  test('the system offers the three languages for the app', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'ar', 'ckb']);
  });

  test.each(['ExpoLocalization_supportsRTL', 'ExpoLocalization_forcesRTL'])(
    '%s is absent, so the chosen layout direction survives a restart',
    (key) => {
      expect(infoPlist).not.toHaveProperty(key);
    },
  );

  test.each(USAGE_KEYS)('%s falls back to English', (key) => {
    expect(infoPlist[key]).toBe(readLocalizedStrings('en')[key]);
  });

  describe.each([
    ['en', 'Yadgar'],
    ['ar', 'يادكار'],
    ['ckb', 'یادگار'],
  ])('in %s', (language, expectedName) => {
    test(`the app name is ${expectedName}`, () => {
      expect(readLocalizedStrings(language).CFBundleDisplayName).toBe(expectedName);
    });

    test.each(USAGE_KEYS)('%s names the app in that language', (key) => {
      expect(readLocalizedStrings(language)[key]).toContain(expectedName);
    });
  });
});

test.each([
  ['AppIcon.appiconset', 'dark'],
  ['AppIcon.appiconset', 'tinted'],
  ['SplashScreenLogo.imageset', 'dark'],
])('%s has a %s variant', (assetName, value) => {
  const { images } = JSON.parse(
    readGeneratedText(`ios/Yadgar/Images.xcassets/${assetName}/Contents.json`),
  );

  expect(images.flatMap((image) => image.appearances)).toContainEqual({
    appearance: 'luminosity',
    value,
  });
});
