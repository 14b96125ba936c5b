import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpo } from './support/expoCli';
import { getGeneratedPath } from './support/generatedFiles';

const OUTPUT_DIRECTORY = getGeneratedPath('dist');
const MAX_IOS_BYTE_COUNT = 7_000_000;

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function readFileMetadata(platform) {
  return readExportedJson('metadata.json').fileMetadata[platform];
}

/** Each path starts with `/`, which stands for the repository root. */
function listSourcePaths(platform) {
  return readExportedJson(`${readFileMetadata(platform).bundle}.map`).sources;
}

beforeAll(() => {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  runExpo(args, REPOSITORY_ROOT);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds the routes and the device adapters', () => {
    expect(listSourcePaths(platform)).toEqual(
      expect.arrayContaining(['/app/_layout.js', '/src/adapters/deviceServices.js']),
    );
  });

  test('holds nothing from bench/, dev/ or test/', () => {
    const developmentPaths = listSourcePaths(platform).filter((sourcePath) =>
      /^\/(bench|dev|test)\//.test(sourcePath),
    );

    expect(developmentPaths).toEqual([]);
  });
});

test('the iOS bundle and its assets are under 7 MB', () => {
  const { bundle, assets } = readFileMetadata('ios');

  const byteCount = [bundle, ...assets.map((asset) => asset.path)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((sum, size) => sum + size);

  expect(byteCount).toBeLessThan(MAX_IOS_BYTE_COUNT);
});
