import { AndroidConfig } from 'expo/config-plugins';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import { listReleasePermissions, readAppDeclarations } from './support/androidPermissions';
import { readGeneratedText, readGeneratedXml } from './support/generatedFiles';

function readResource(relativePath) {
  return readGeneratedXml(`android/app/src/main/res/${relativePath}`);
}

async function readApplication() {
  const manifest = await readGeneratedXml('android/app/src/main/AndroidManifest.xml');
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

async function readMetaData(name) {
  const application = await readApplication();
  return application['meta-data'].find((item) => item.$['android:name'] === name)?.$;
}

describe('permissions', () => {
  test('a release build has exactly those that the app uses', async () => {
    expect(await listReleasePermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_CONTACTS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CALENDAR',
    ]);
  });

  test.each([
    'android.permission.INTERNET',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('no Maven dependency can add %s', async (name) => {
    expect(await readAppDeclarations('main')).toContainEqual({ name, mergeRule: 'remove' });
  });

  test.each(['debug', 'debugOptimized'])(
    'a %s build has INTERNET, for Metro',
    async (buildType) => {
      expect(await readAppDeclarations(buildType)).toContainEqual({
        name: 'android.permission.INTERNET',
        mergeRule: 'replace',
      });
    },
  );

  test('SCHEDULE_EXACT_ALARM ends at API 32', async () => {
    expect(await readAppDeclarations('main')).toContainEqual({
      name: 'android.permission.SCHEDULE_EXACT_ALARM',
      maxSdkVersion: '32',
    });
  });
});

describe('data', () => {
  test('cloud backup is off', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  test('the database may grow to 2,048 MB', () => {
    expect(readGeneratedText('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=2048$/m,
    );
  });
});

describe('network services', () => {
  test('updates are disabled', async () => {
    expect(await readMetaData('expo.modules.updates.ENABLED')).toMatchObject({
      'android:value': 'false',
    });
  });

  test('there is no update URL', async () => {
    expect(await readMetaData('expo.modules.updates.EXPO_UPDATE_URL')).toBeUndefined();
  });

  test('Firebase has no configuration to start from', () => {
    expect(readGeneratedText('android/app/build.gradle')).not.toContain('google-services');
  });
});

describe('languages', () => {
  test('right-to-left layouts are supported', async () => {
    expect((await readApplication()).$['android:supportsRtl']).toBe('true');
  });

  test('the system offers the three languages for the app', async () => {
    const { locale } = (await readResource('xml/locales_config.xml'))['locale-config'];

    expect(locale.map((item) => item.$['android:name'])).toEqual(['en', 'ar', 'ckb']);
  });

  test.each([
    ['en', 'Yadgar'],
    ['ar', 'يادكار'],
    ['ckb', 'یادگار'],
  ])('the app name in %s is %s', async (language, expectedName) => {
    const { resources } = await readResource(`values-b+${language}/strings.xml`);

    expect(resources.string).toEqual([{ $: { name: 'app_name' }, _: `"${expectedName}"` }]);
  });
});

describe('icons and splash screen', () => {
  test('the adaptive icon has all three layers', async () => {
    const icon = (await readResource('mipmap-anydpi-v26/ic_launcher.xml'))['adaptive-icon'];

    expect(Object.keys(icon)).toEqual(
      expect.arrayContaining(['background', 'foreground', 'monochrome']),
    );
  });

  test('notifications have their own icon', async () => {
    expect(
      await readMetaData('expo.modules.notifications.default_notification_icon'),
    ).toMatchObject({
      'android:resource': '@drawable/notification_icon',
    });
  });

  test.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])("the splash background in %s is the theme's", async (directory, colors) => {
    const { resources } = await readResource(`${directory}/colors.xml`);

    expect(resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: colors.background,
    });
  });
});
