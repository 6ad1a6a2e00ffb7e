import { Share } from 'react-native';

import type { ShareSheet } from '../interfaces/ScreenServices';

export const shareSheet: ShareSheet = {
  async shareText(title, text) {
    // Mail apps take their subject from `title` on Android and from `subject` on iOS.
    await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
  },
};
