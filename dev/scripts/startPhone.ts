import { DEV_PORTS } from '../ports';
import {
  createExpoCommand,
  createMigrateCommand,
  createServerCommand,
  createSinkCommand,
} from './commands';
import { LOOPBACK_HOST, readDevHost } from './environment';
import { assertPortFree, assertServerInstalled } from './preconditions';
import { runCommand, runServices } from './processes';
import { runScript } from './runScript';

/** Takes Metro's usual port, so that the real entry point cannot be served at the same time. */
async function startPhone(): Promise<void> {
  const host = readDevHost(process.env);
  const { server, smtp, sinkHttp, metro } = DEV_PORTS;
  const serverOptions = { host, port: server, smtpHost: host, smtpPort: smtp, corsOrigins: [] };
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  assertServerInstalled();
  for (const [name, port] of Object.entries({ server, smtp, sinkHttp, metro })) {
    await assertPortFree(name, host, port);
  }
  await runCommand(createMigrateCommand(serverOptions));

  console.log(`\nOpen http://${host}:${metro} in the development build (Ctrl-C stops it)`);
  console.log(`Texts sent through the server: http://${host}:${sinkHttp}/messages\n`);
  await runServices([
    createSinkCommand(host, smtp, sinkHttp),
    createServerCommand(serverOptions),
    createExpoCommand(
      'metro',
      ['start', 'dev/phone', '--dev-client', hostFlag, `--port=${metro}`],
      {
        EXPO_PUBLIC_API_URL: `http://${host}:${server}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    ),
  ]);
}

runScript(startPhone);
