const { AndroidConfig } = require('expo/config-plugins');

/** Declares the permission `name` with `attributes`, replacing any existing declaration. */
function setPermission(androidManifest, name, attributes) {
  AndroidConfig.Permissions.removePermissions(androidManifest, [name]);
  androidManifest.manifest['uses-permission'].push({ $: { 'android:name': name, ...attributes } });
}

module.exports = { setPermission };
