import { IOSConfig } from 'expo/config-plugins';

import { runAutolinking } from './support/expoCli';
import { getGeneratedPath, readGeneratedPlist } from './support/generatedFiles';

const { Target, XcodeUtils } = IOSConfig;

const project = XcodeUtils.getPbxproj(getGeneratedPath('.'));

function getReleaseSetting(targetName, settingName) {
  const { buildSettings } = Target.getXCBuildConfigurationFromPbxproj(project, {
    targetName,
    buildConfiguration: 'Release',
  });
  return XcodeUtils.unquote(buildSettings[settingName]);
}

test('the app target depends on the widget extension', async () => {
  const { dependencies } = await Target.findApplicationTargetWithDependenciesAsync(
    getGeneratedPath('.'),
    'Yadgar',
  );

  expect(dependencies).toMatchObject([
    { name: 'YadgarWidgets', type: 'com.apple.product-type.app-extension' },
  ]);
});

describe.each(['Yadgar', 'YadgarWidgets'])('the %s target', (targetName) => {
  test('is signed with the app group', () => {
    const entitlementsPath = getReleaseSetting(targetName, 'CODE_SIGN_ENTITLEMENTS');

    expect(readGeneratedPlist(`ios/${entitlementsPath}`)).toMatchObject({
      'com.apple.security.application-groups': ['group.app.yadgar'],
    });
  });

  test('runs on iOS 16.4', () => {
    expect(getReleaseSetting(targetName, 'IPHONEOS_DEPLOYMENT_TARGET')).toBe('16.4');
  });
});

test.each(['CloudSyncModule', 'ExtensionStorageModule'])('%s is autolinked', (className) => {
  const { modules: packages } = runAutolinking('resolve', 'apple');

  expect(packages.flatMap(({ modules }) => modules)).toContainEqual(
    expect.objectContaining({ class: className }),
  );
});

test('a release build writes its debug information to a source map', () => {
  expect(getReleaseSetting('Yadgar', 'SOURCEMAP_FILE')).toBe(
    '$(TARGET_TEMP_DIR)/main.jsbundle.map',
  );
});
