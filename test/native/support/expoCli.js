import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

/** Returns the script's stdout. A non-zero exit code throws an error that includes its stderr. */
function runScript(scriptName, args, cwd) {
  return execFileSync(process.execPath, [require.resolve(scriptName), ...args], {
    cwd,
    encoding: 'utf8',
    // Jest sets NODE_ENV to `test`, which changes what babel-preset-expo emits.
    env: { ...process.env, CI: '1', NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}

export function runExpo(args, projectRoot) {
  runScript('expo/bin/cli', args, projectRoot);
}

/** `command` is `resolve` for Expo modules, or `react-native-config` for other native libraries. */
export function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runScript('expo/bin/autolinking', args, REPOSITORY_ROOT));
}
