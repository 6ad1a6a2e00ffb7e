import { DEV_PORTS } from '../ports';
import {
  createExpoCommand,
  createMigrateCommand,
  createServerCommand,
  createSinkCommand,
  type Command,
} from './commands';
import { getPreviewOrigins, LOOPBACK_HOST } from './environment';
import { assertPortFree, assertServerInstalled } from './preconditions';
import { runCommand } from './processes';

export interface Bundler {
  name: 'metro' | 'preview';
  projectDirectory: string;
}

function createBundlerCommand(host: string, { name, projectDirectory }: Bundler): Command {
  const targetFlag = name === 'preview' ? '--web' : '--dev-client';
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const args = ['start', projectDirectory, targetFlag, hostFlag, `--port=${DEV_PORTS[name]}`];
  return createExpoCommand(name, args, {
    BROWSER: 'none',
    EXPO_PUBLIC_API_URL: `http://${host}:${DEV_PORTS.server}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
}

/** Checks the ports, migrates the database, and returns the commands of the services. */
export async function prepareDevServices(host: string, bundlers: Bundler[]): Promise<Command[]> {
  const { server, smtp, sinkHttp } = DEV_PORTS;
  const serverOptions = {
    host,
    port: server,
    smtpPort: smtp,
    corsOrigins: getPreviewOrigins(host),
  };
  const portNames = ['server', 'smtp', 'sinkHttp', ...bundlers.map(({ name }) => name)] as const;

  assertServerInstalled();
  for (const name of portNames) await assertPortFree(name, host, DEV_PORTS[name]);
  await runCommand(createMigrateCommand(serverOptions));
  return [
    createSinkCommand(host, smtp, sinkHttp),
    createServerCommand(serverOptions),
    ...bundlers.map((bundler) => createBundlerCommand(host, bundler)),
  ];
}
