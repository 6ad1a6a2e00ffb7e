import { create } from 'axios';

import { FakeClock } from '../../test/fakes/FakeClock';
import { GatewayClient } from './GatewayClient';

const REQUEST = { incidentId: 'incident-1', to: '+12025550143', text: 'Crash alert' };

function createClient(adapter) {
  return new GatewayClient({
    apiUrl: 'https://api.mileflare.test',
    httpClient: create({ adapter }),
    clock: new FakeClock(),
  });
}

function createAnsweringClient(status, data) {
  return createClient(async (config) => ({ status, data, config, headers: {} }));
}

test.each([
  [200, { status: 'sent', error: null }, { status: 'sent' }],
  [200, { status: 'queued', error: null }, { status: 'queued' }],
  [
    200,
    { status: 'failed', error: 'emergency_number_unsupported' },
    { reason: 'recipient_rejected' },
  ],
  [200, { status: 'failed', error: 'retries_expired' }, { reason: 'server_error' }],
  [
    200,
    '<html>Sign in to Wi-Fi</html>',
    { reason: 'server_error', error: 'HTTP 200 unexpected_response' },
  ],
  [403, { code: 'recipient_not_allowed' }, { reason: 'recipient_rejected' }],
  [
    429,
    { code: 'message_limit_exceeded' },
    { reason: 'server_error', error: 'HTTP 429 message_limit_exceeded' },
  ],
  [504, '', { reason: 'no_result' }],
])('maps HTTP %i with %j to %j', async (status, data, expected) => {
  expect(await createAnsweringClient(status, data).sendSms('token', REQUEST)).toMatchObject(
    expected,
  );
});

test('treats a network error as an unknown result', async () => {
  const client = createClient(() => Promise.reject(new Error('Network Error')));

  expect(await client.sendSms('token', REQUEST)).toMatchObject({
    status: 'failed',
    reason: 'no_result',
  });
});

test("does not take a captive portal's page for a completed deletion", async () => {
  const client = createAnsweringClient(200, '<html>Sign in to Wi-Fi</html>');

  await expect(client.deleteInstallation('token')).rejects.toThrow(
    '/me must answer HTTP 204, got 200',
  );
});
