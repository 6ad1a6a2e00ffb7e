import * as ExpoHaptics from 'expo-haptics';

import type { Logger } from '../interfaces/Logger';
import type { Haptics } from '../interfaces/ScreenServices';

type FeedbackKind = Parameters<Haptics['playFeedback']>[0];

const EFFECTS: Record<FeedbackKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export function createHaptics(logger: Logger): Haptics {
  return {
    playFeedback(kind) {
      EFFECTS[kind]().catch((error: unknown) => logger.logFailure('play haptic feedback', error));
    },
  };
}
