import { DEV_PORTS } from '../ports';
import { prepareDevServices } from './devServices';
import { LOOPBACK_HOST, readDevHost } from './environment';
import { runServices } from './processes';
import { runScript } from './runScript';

async function startDev(): Promise<void> {
  const host = readDevHost(process.env);
  const services = await prepareDevServices(host, [
    { name: 'metro', projectDirectory: 'mobile' },
    { name: 'preview', projectDirectory: 'dev/preview' },
  ]);
  const previewUrl = `http://${host === LOOPBACK_HOST ? 'localhost' : host}:${DEV_PORTS.preview}`;
  console.log(`\nMileflare preview: ${previewUrl} (Ctrl-C stops it)\n`);
  await runServices(services);
}

runScript(startDev);
