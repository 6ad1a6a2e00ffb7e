import { DEV_PORTS } from '../ports';
import {
  createExpoCommand,
  createMigrateCommand,
  createServerCommand,
  createSinkCommand,
  type Command,
  type ServerOptions,
} from './commands';
import { getPreviewOrigins, LOOPBACK_HOST, readDevHost } from './environment';
import { assertPortFree, assertServerInstalled } from './preconditions';
import { runCommand, runServices } from './processes';
import { runScript } from './runScript';

function createMetroCommands(host: string): Command[] {
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const env = { REACT_NATIVE_PACKAGER_HOSTNAME: host };
  return [
    createExpoCommand(
      'metro',
      ['start', 'mobile', '--dev-client', hostFlag, `--port=${DEV_PORTS.metro}`],
      { ...env, EXPO_PUBLIC_API_URL: `http://${host}:${DEV_PORTS.server}` },
    ),
    createExpoCommand(
      'preview',
      ['start', 'dev/preview', '--web', hostFlag, `--port=${DEV_PORTS.preview}`],
      { ...env, BROWSER: 'none' },
    ),
  ];
}

async function startDev(): Promise<void> {
  const host = readDevHost(process.env);
  const serverOptions: ServerOptions = {
    host,
    port: DEV_PORTS.server,
    smtpPort: DEV_PORTS.smtp,
    corsOrigins: getPreviewOrigins(host),
  };
  assertServerInstalled();
  for (const [name, port] of Object.entries(DEV_PORTS)) await assertPortFree(name, host, port);
  await runCommand(createMigrateCommand(serverOptions));

  const previewHost = host === LOOPBACK_HOST ? 'localhost' : host;
  console.log(
    `\nMileflare preview: http://${previewHost}:${DEV_PORTS.preview} (Ctrl-C stops it)\n`,
  );
  await runServices([
    createSinkCommand(host, DEV_PORTS.smtp, DEV_PORTS.sinkHttp),
    createServerCommand(serverOptions),
    ...createMetroCommands(host),
  ]);
}

runScript(startDev);
