import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

export function getGeneratedPath(relativePath) {
  return path.join(process.env.PREBUILD_DIRECTORY, relativePath);
}

export function readGeneratedText(relativePath) {
  return readFileSync(getGeneratedPath(relativePath), 'utf8');
}

export function readGeneratedPlist(relativePath) {
  return plist.parse(readGeneratedText(relativePath));
}

export function readGeneratedXml(relativePath) {
  return XML.parseXMLAsync(readGeneratedText(relativePath));
}
