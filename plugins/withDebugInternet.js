const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { setPermission } = require('./setPermission');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * Declares INTERNET in debug builds, which load their bundle from Metro. A build type's manifest
 * has priority over the main manifest, where the permission is blocked.
 */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        setPermission(manifest, 'android.permission.INTERNET', { 'tools:node': 'replace' });
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
};
