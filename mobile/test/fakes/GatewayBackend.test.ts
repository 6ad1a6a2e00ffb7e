import { GatewayBackend } from './GatewayBackend';

const SMS = { incidentId: 'incident-1', to: '+12025550143', text: 'Automatic crash alert.' };

function createBackend(mode = 'ok') {
  const backend = new GatewayBackend();
  backend.setMode(mode);
  const sentMessages = [];
  backend.sentMessages.addListener((message) => sentMessages.push(message));
  const sendRequest = (method, path, overrides) =>
    backend.handleRequest({ method, path, authorization: 'Bearer token-1', ...overrides });
  const postSms = (fields) => sendRequest('POST', '/sms', { body: { ...SMS, ...fields } });
  return { backend, sentMessages, sendRequest, postSms };
}

test('sends a repeated request once', () => {
  const { sentMessages, postSms } = createBackend();
  postSms();

  expect(postSms().body).toEqual({ status: 'sent', error: null });
  expect(sentMessages).toHaveLength(1);
});

test('refuses a short number', () => {
  const { postSms } = createBackend();

  expect(postSms({ to: '911' })).toEqual({
    status: 200,
    body: { status: 'failed', error: 'emergency_number_unsupported' },
  });
});

test('refuses a country that GET /me does not list', () => {
  const { backend, sendRequest, postSms } = createBackend();
  backend.capabilities.allowedCountries = ['CA'];

  expect(sendRequest('GET', '/me').body).toEqual({ allowedCountries: ['CA'], shortNumbers: [] });
  expect(postSms()).toMatchObject({ status: 403, body: { code: 'recipient_not_allowed' } });
});

test('answers 401 without a token', () => {
  const { sendRequest } = createBackend();

  expect(sendRequest('GET', '/me', { authorization: undefined }).status).toBe(401);
});

test('sends the text and gives no answer in timeout mode', () => {
  const { sentMessages, postSms } = createBackend('timeout');

  expect(postSms()).toBeNull();
  expect(sentMessages).toHaveLength(1);
});

test('releases queued texts except those of a deleted incident', () => {
  const { backend, sentMessages, sendRequest, postSms } = createBackend('queued');
  postSms();
  postSms({ incidentId: 'incident-2' });
  sendRequest('DELETE', '/incidents/incident-1');

  backend.setMode('ok');

  expect(sentMessages).toMatchObject([{ incidentId: 'incident-2' }]);
});
