import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { resolve } from 'node:path';

const ROOT_DIRECTORY = resolve(__dirname, '../..');

/** Runs one of the root's npm scripts from this directory, for a test of its command line. */
export function runNpmScript(name: string, ...args: string[]): SpawnSyncReturns<string> {
  const npmArgs = ['--prefix', ROOT_DIRECTORY, 'run', '--silent', name, '--', ...args];
  return spawnSync('npm', npmArgs, { cwd: __dirname, env: process.env, encoding: 'utf8' });
}
