import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../test/renderRoute';

it.each([
  ['android', 1],
  ['ios', 0],
])('on %s, lists %i follow-up for the emergency number', async (platform, expectedCount) => {
  await renderRoute('MessagePreview', { platform });

  expect(screen.queryAllByText('More details for 911')).toHaveLength(expectedCount);
});
