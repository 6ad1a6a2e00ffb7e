import { DEV_PORTS } from '../ports';
import { createMigrateCommand, createServerCommand, type ServerOptions } from './commands';
import { getPreviewOrigins, readDevHost, readPort } from './environment';
import { assertPortFree, assertServerInstalled } from './preconditions';
import { runCommand, runServices } from './processes';
import { runScript } from './runScript';

async function startServer(): Promise<void> {
  const host = readDevHost(process.env);
  const options: ServerOptions = {
    host,
    port: readPort(process.env, 'PORT', DEV_PORTS.server),
    smtpPort: readPort(process.env, 'SMTP_PORT', DEV_PORTS.smtp),
    overrides: process.env,
    corsOrigins: getPreviewOrigins(host),
  };
  assertServerInstalled();
  await assertPortFree('server', host, options.port);
  await runCommand(createMigrateCommand(options));
  await runServices([createServerCommand(options)]);
}

runScript(startServer);
