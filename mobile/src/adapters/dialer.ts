import { Linking, Platform } from 'react-native';

import type { DirectCallModule } from '../../modules/direct-call';
import type { Dialer } from '../interfaces/Dialer';

/** `directCall` is null on iOS. */
export function createDialer(directCall: DirectCallModule | null): Dialer {
  return {
    canPlaceDirectCall: () => directCall?.isPermitted() ?? false,
    async placeCall(number) {
      if (!directCall) throw new Error('placeCall is available only on Android');
      await directCall.placeCall(number);
    },
    async openDialer(number) {
      const url = `tel:${number}`;
      try {
        await Linking.openURL(url);
      } catch (error) {
        // iOS also rejects when the driver declines its confirmation.
        const wasDeclined = Platform.OS === 'ios' && (await Linking.canOpenURL(url));
        if (!wasDeclined) throw error;
      }
    },
  };
}
