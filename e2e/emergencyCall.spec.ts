import { expect, test } from './support/fixtures';

test('one tap on Home opens the dialer and shows the position to read out', async ({ app }) => {
  await app.open();

  await app.pressButton('Call emergency');
  await app.advanceTime(2000);

  const calls = await app.evaluate(({ phone }) => phone.dialer.calls);
  expect(calls).toMatchObject([{ to: '911', mode: 'dialer' }]);
  await expect(app.getText('37.42210 N')).toBeInViewport();
  await expect(app.getText('122.08410 W')).toBeInViewport();
});

test('an iPhone texts both contacts through the server for a driver who cannot speak', async ({
  app,
  backend,
}) => {
  await app.open({ platform: 'ios' });
  await app.pressButton('Call emergency');
  await app.advanceTime(3000);

  await app.pressButton('Text my contacts');
  await app.pressButton('Send text');

  await expect(app.screen.getByRole('heading', { name: 'Alert sent' })).toBeVisible();
  const messages = await backend.sink.listMessages();
  expect(messages.filter(({ text }) => text.startsWith('Emergency, help needed'))).toHaveLength(2);
});
