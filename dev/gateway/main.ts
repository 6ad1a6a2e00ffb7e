import type { AddressInfo } from 'node:net';
import { z } from 'zod';

import { GATEWAY_MODES, GatewayBackend } from '../../mobile/test/fakes/GatewayBackend';
import { parseOptions, reportFailure, runMain } from '../commandLine';
import { DEV_PORTS } from '../ports';
import { createGatewayServer } from './createGatewayServer';

const optionsSchema = z.object({
  host: z.string().min(1).default('127.0.0.1'),
  port: z.coerce.number().int().min(0).max(65_535).default(DEV_PORTS.server),
  'delay-ms': z.coerce.number().int().min(0).default(200),
  mode: z.enum(GATEWAY_MODES).default('ok'),
});

runMain(async () => {
  const { host, port, 'delay-ms': delayMs, mode } = parseOptions(optionsSchema);
  const backend = new GatewayBackend();
  backend.setMode(mode);
  backend.sentMessages.addListener(({ to, text }) => console.log(JSON.stringify({ to, text })));

  const server = createGatewayServer(backend, delayMs).on('error', reportFailure);
  server.listen(port, host, () => {
    const url = `http://${host}:${(server.address() as AddressInfo).port}`;
    console.log(`Gateway stand-in at ${url} (mode ${mode}, delay ${delayMs} ms)`);
  });
});
