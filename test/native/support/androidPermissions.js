import { existsSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { runAutolinking } from './expoCli';
import { readGeneratedXml } from './generatedFiles';

function getDeclarations({ manifest }) {
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    maxSdkVersion: attributes['android:maxSdkVersion'],
    mergeRule: attributes['tools:node'],
  }));
}

export async function readAppDeclarations(sourceSet) {
  return getDeclarations(
    await readGeneratedXml(`android/app/src/${sourceSet}/AndroidManifest.xml`),
  );
}

/** Covers every autolinked library, but not its Maven dependencies, which only Gradle resolves. */
async function readLibraryDeclarations() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  const manifests = await Promise.all(
    projects
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return manifests.flatMap(getDeclarations);
}

/** Resolves to the sorted names that the app or a library declares and the app does not remove. */
export async function listReleasePermissions() {
  const declarations = [
    ...(await readAppDeclarations('main')),
    ...(await readLibraryDeclarations()),
  ];
  const names = new Set(declarations.map(({ name }) => name));
  for (const { name, mergeRule } of declarations) {
    if (mergeRule === 'remove') names.delete(name);
  }
  return [...names].sort();
}
