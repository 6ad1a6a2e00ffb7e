import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { REPOSITORY_ROOT, VENV_DIRECTORY } from './commands';
import { StartupError } from './runScript';

const INSTALL_COMMAND = `python3 -m venv ${VENV_DIRECTORY} && ${VENV_DIRECTORY}/bin/pip install -r server/requirements-dev.lock`;

export function assertServerInstalled(rootDirectory = REPOSITORY_ROOT): void {
  if (existsSync(path.join(rootDirectory, VENV_DIRECTORY, 'bin/gunicorn'))) return;
  throw new StartupError(`The server's packages are not installed. Run: ${INSTALL_COMMAND}`);
}

export async function assertPortFree(name: string, host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'another process is using the port' : message;
    throw new StartupError(`Cannot listen on ${host}:${port} (${name}): ${reason}`);
  }
  await once(server.close(), 'close');
}
