import { DEV_PORTS } from '../ports';
import { prepareDevServices } from './devServices';
import { readDevHost } from './environment';
import { runServices } from './processes';
import { runScript } from './runScript';

/** Takes Metro's usual port, so that the real entry point cannot be served at the same time. */
async function startPhone(): Promise<void> {
  const host = readDevHost(process.env);
  const { sinkHttp, metro } = DEV_PORTS;
  const services = await prepareDevServices(host, [
    { name: 'metro', projectDirectory: 'dev/phone' },
  ]);
  console.log(`\nOpen http://${host}:${metro} in the development build (Ctrl-C stops it)`);
  console.log(`Texts sent through the server: http://${host}:${sinkHttp}/messages\n`);
  await runServices(services);
}

runScript(startPhone);
