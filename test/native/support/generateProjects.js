import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpo } from './expoCli';

const EXCLUDED_PATHS = ['.git', 'android', 'dist', 'ios', 'node_modules'];

/** Runs prebuild in a temporary copy, because it replaces ios/ and android/ and writes to targets/. */
export default function generateProjects() {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'yadgar-prebuild-'));
  cpSync(REPOSITORY_ROOT, projectRoot, {
    recursive: true,
    filter: (sourcePath) => !EXCLUDED_PATHS.includes(path.relative(REPOSITORY_ROOT, sourcePath)),
  });
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectRoot);
  process.env.PREBUILD_DIRECTORY = projectRoot;
}
