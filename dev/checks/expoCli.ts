import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { createExpoCommand, REPOSITORY_ROOT } from '../scripts/commands';

export const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'mobile');
/** Inside the repository, so that a copy of the app resolves its packages. */
export const WORK_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/native-check');

const CHECK_ENV = {
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: 'https://api.mileflare.test',
  EXPO_PUBLIC_IOS_CRITICAL_ALERTS: 'false',
  // Metro caches inlined variables here. A shared cache could carry these into a real build.
  TMPDIR: WORK_DIRECTORY,
};

export function runExpo(projectDirectory: string, args: string[]): void {
  const { file, env } = createExpoCommand('expo', args, CHECK_ENV);
  execFileSync(path.join(REPOSITORY_ROOT, file), args, {
    cwd: projectDirectory,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runAutolinking<Result>(args: string[]): Result {
  const file = path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo-modules-autolinking');
  const output = execFileSync(file, [...args, '--json'], { cwd: APP_DIRECTORY, encoding: 'utf8' });
  return JSON.parse(output) as Result;
}
