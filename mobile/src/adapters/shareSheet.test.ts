import { Share } from 'react-native';

import { shareSheet } from './shareSheet';

test('shares the text with the title as its subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText('Report', 'Text');

  expect(share.mock.lastCall).toMatchObject([
    { title: 'Report', message: 'Text' },
    { subject: 'Report' },
  ]);
});
