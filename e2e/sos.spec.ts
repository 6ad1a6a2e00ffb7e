import { JON_NUMBER, MAYA_NUMBER } from '../mobile/test/builders';
import { sendSosAndWait } from './support/alertActions';
import { expect, testWithFakeGateway as test } from './support/fixtures';

test('an SOS press calls the marked contact and texts the others', async ({ app }) => {
  await app.open();

  await sendSosAndWait(app, 5000);

  await expect(app.getText('Calling Maya')).toBeInViewport();
  const calls = await app.evaluate(({ phone }) => phone.dialer.calls);
  const [text] = await app.evaluate(({ phone }, to) => phone.getSentTexts(to), JON_NUMBER);
  expect(calls).toMatchObject([{ to: MAYA_NUMBER, mode: 'direct' }]);
  expect(text).toContain('SOS button pressed');
});

test('an SOS press with no contacts shows an error and offers an emergency call', async ({
  app,
}) => {
  await app.open({ driver: { contacts: [] } });
  await app.sendSos();
  await expect(app.getText('No one to call')).toBeInViewport();

  await app.pressButton('Call emergency');

  expect(await app.evaluate(({ phone }) => phone.dialer.calls)).toMatchObject([{ to: '911' }]);
});
