const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes iOS release builds write a source map, as Android's do. Without one, the Hermes compiler
 * embeds over 1 MB of debug information in the bytecode.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    const sourceMapPath = '"$(TARGET_TEMP_DIR)/main.jsbundle.map"';
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return modConfig;
  });
};
