const { cpSync } = require('node:fs');
const path = require('node:path');

/** The extension is a separate bundle and needs its own fonts. Info.plist lists the same files. */
const FONT_MODULES = [
  '@expo-google-fonts/vazirmatn/400Regular/Vazirmatn_400Regular.ttf',
  '@expo-google-fonts/vazirmatn/600SemiBold/Vazirmatn_600SemiBold.ttf',
  '@expo-google-fonts/vazirmatn/700Bold/Vazirmatn_700Bold.ttf',
  '@expo-google-fonts/work-sans/400Regular/WorkSans_400Regular.ttf',
  '@expo-google-fonts/work-sans/600SemiBold/WorkSans_600SemiBold.ttf',
  '@expo-google-fonts/work-sans/700Bold/WorkSans_700Bold.ttf',
];

// The plugin has no font option, but Xcode bundles every file under this directory.
for (const fontModule of FONT_MODULES) {
  cpSync(require.resolve(fontModule), path.join(__dirname, 'fonts', path.basename(fontModule)), {
    force: false,
  });
}

module.exports = {
  type: 'widget',
  name: 'YadgarWidgets',
  displayName: 'Yadgar',
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': ['group.app.yadgar'] },
};
