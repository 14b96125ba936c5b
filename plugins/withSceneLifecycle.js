const { readFileSync } = require('node:fs');
const path = require('node:path');

const { IOSConfig, withInfoPlist } = require('expo/config-plugins');

const SOURCE_FILE_NAME = 'SceneDelegate.swift';

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'Default Configuration',
        UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
      },
    ],
  },
};

/**
 * Adopts the UIScene life cycle, without which an Xcode 27 build crashes at launch. The
 * `enableSceneSupport` option of expo-build-properties starts React Native only when a scene
 * connects, so a background launch without one would not run the background refresh.
 */
module.exports = function withSceneLifecycle(config) {
  const configWithDelegate = IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: SOURCE_FILE_NAME,
    contents: readFileSync(path.join(__dirname, SOURCE_FILE_NAME), 'utf8'),
    overwrite: true,
  });
  return withInfoPlist(configWithDelegate, (modConfig) => {
    modConfig.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return modConfig;
  });
};
