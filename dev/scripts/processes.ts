import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';

import { concurrently } from 'concurrently';

import { REPOSITORY_ROOT, type Command } from './commands';
import { StartupError } from './runScript';

const execFileAsync = promisify(execFile);

/** Runs to completion. The command's output is shown only if it fails. */
export async function runCommand({ name, file, args, env }: Command): Promise<void> {
  try {
    await execFileAsync(file, args, { cwd: REPOSITORY_ROOT, env: { ...process.env, ...env } });
  } catch (error) {
    const { message, stdout = '' } = error as ExecFileException;
    throw new StartupError(`${name}: ${message}\n${stdout}`);
  }
}

/** Runs until a signal arrives or one service exits, and then stops all of them. */
export async function runServices(commands: Command[]): Promise<void> {
  const { result } = concurrently(
    commands.map(({ name, file, args, env }) => ({
      name,
      env,
      // With `exec`, the service's own exit is awaited instead of its shell's.
      command: ['exec', file, ...args].join(' '),
    })),
    {
      cwd: REPOSITORY_ROOT,
      killOthersOn: ['success', 'failure'],
      prefixColors: ['auto'],
      padPrefix: true,
    },
  );
  await result.catch(() => {
    throw new StartupError('A service exited, so all of them were stopped. See its output above.');
  });
}
