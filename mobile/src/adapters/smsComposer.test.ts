import { sendSMSAsync } from 'expo-sms';

import { FakeClock } from '../../test/fakes/FakeClock';
import { createSmsComposer } from './smsComposer';

jest.mock('expo-sms');

test('resolves while the composer is still open', async () => {
  sendSMSAsync.mockReturnValue(new Promise(() => undefined));
  const clock = new FakeClock();

  const result = createSmsComposer(clock).openComposer('000', 'Text');
  await clock.advanceTime(500);

  await expect(result).resolves.toBeUndefined();
  expect(sendSMSAsync).toHaveBeenCalledWith('000', 'Text');
});

test('rejects when the composer cannot open', async () => {
  sendSMSAsync.mockRejectedValue(new Error('no messaging app'));

  await expect(createSmsComposer(new FakeClock()).openComposer('000', 'Text')).rejects.toThrow(
    'no messaging app',
  );
});
