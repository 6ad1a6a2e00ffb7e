import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortFree, assertServerInstalled } from './preconditions';

test('names the install command when the server environment is missing', () => {
  expect(() => assertServerInstalled(__dirname)).toThrow('Run: python3 -m venv server/.venv &&');
});

test('names the service and the port that is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();

  const result = assertPortFree('server', '127.0.0.1', port).finally(() => server.close());

  await expect(result).rejects.toThrow(
    `Cannot listen on 127.0.0.1:${port} (server): another process is using the port`,
  );
});
