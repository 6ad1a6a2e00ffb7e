import { notificationAsync } from 'expo-haptics';

import { flushPromises } from '../../test/fakes/FakeClock';
import { FakeLogger } from '../../test/fakes/FakeLogger';
import { createHaptics } from './haptics';

jest.mock('expo-haptics');

test('logs a failed effect instead of throwing', async () => {
  notificationAsync.mockRejectedValue(new Error('no vibrator'));
  const logger = new FakeLogger();

  createHaptics(logger).playFeedback('warning');
  await flushPromises();

  expect(notificationAsync).toHaveBeenCalledWith('warning');
  expect(logger.failures).toHaveLength(1);
});
