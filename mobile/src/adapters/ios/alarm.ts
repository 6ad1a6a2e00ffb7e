import * as Notifications from 'expo-notifications';
import * as Speech from 'expo-speech';
import { Vibration } from 'react-native';

import type { Language } from '../../domain/language';
import type { Alarm, AlarmContent } from '../../interfaces/Alarm';
import type { Clock } from '../../interfaces/Clock';
import type { Logger } from '../../interfaces/Logger';
import type { Unsubscribe } from '../../interfaces/Unsubscribe';
import { isInForeground } from '../foreground';
import { createSerialQueue } from '../serialQueue';

const NOTIFICATION_ID = 'countdown-alarm';
const ALARM_SOUND = 'crash_alarm.wav';
/** The length of `ALARM_SOUND`. A notification plays its sound only once. */
const REPEAT_INTERVAL_MS = 4000;

async function postAlarmNotification({ title, body }: AlarmContent): Promise<void> {
  const { ios } = await Notifications.getPermissionsAsync();
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    // expo-notifications can mark only the system's own sound as critical.
    content: ios?.allowsCriticalAlerts
      ? { title, body, interruptionLevel: 'critical', sound: 'defaultCritical' }
      : { title, body, interruptionLevel: 'timeSensitive', sound: ALARM_SOUND },
    trigger: null,
  });
}

async function replaceUtterance(text: string, language: Language): Promise<void> {
  await Speech.stop();
  // The synthesizer's own audio session ducks other audio.
  Speech.speak(text, { language, useApplicationAudioSession: false });
}

/** In the background, a notification is the only way for the app to make a sound. */
export function createIosAlarm(clock: Clock, logger: Logger): Alarm {
  const enqueue = createSerialQueue();
  let cancelRepeat: Unsubscribe | undefined;

  function playSignal(content: AlarmContent, signal: 'sound' | 'speech'): Promise<void> {
    cancelRepeat?.();
    cancelRepeat = clock.startTimer(REPEAT_INTERVAL_MS, () => {
      const nextSignal = signal === 'sound' && isInForeground() ? 'speech' : 'sound';
      playSignal(content, nextSignal).catch((error: unknown) =>
        logger.logFailure('repeat alarm', error),
      );
    });
    Vibration.vibrate();
    return enqueue(() =>
      signal === 'sound'
        ? postAlarmNotification(content)
        : replaceUtterance(content.spokenPrompt, content.language),
    );
  }

  return {
    startAlarm: (content) => playSignal(content, 'sound'),
    stopAlarm() {
      cancelRepeat?.();
      return enqueue(() =>
        Promise.all([Speech.stop(), Notifications.dismissNotificationAsync(NOTIFICATION_ID)]),
      );
    },
    speakText: (text, language) => enqueue(() => replaceUtterance(text, language)),
  };
}
