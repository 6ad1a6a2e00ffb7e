import type { CrashAlarmModule } from '../../../modules/crash-alarm';
import type { Alarm, AlarmContent } from '../../interfaces/Alarm';
import type { Clock } from '../../interfaces/Clock';
import type { Logger } from '../../interfaces/Logger';
import type { Unsubscribe } from '../../interfaces/Unsubscribe';
import { getChannelName } from '../locale';

const FIRST_PROMPT_DELAY_MS = 2000;
const PROMPT_INTERVAL_MS = 9000;

export function createAndroidAlarm(
  nativeAlarm: CrashAlarmModule,
  clock: Clock,
  logger: Logger,
): Alarm {
  let cancelPrompt: Unsubscribe | undefined;

  function schedulePrompt(content: AlarmContent, delayMs: number): void {
    cancelPrompt?.();
    cancelPrompt = clock.startTimer(delayMs, () => {
      schedulePrompt(content, PROMPT_INTERVAL_MS);
      nativeAlarm
        .speakText(content.spokenPrompt, content.language)
        .catch((error: unknown) => logger.logFailure('speak alarm prompt', error));
    });
  }

  return {
    async startAlarm(content) {
      schedulePrompt(content, FIRST_PROMPT_DELAY_MS);
      const channelName = getChannelName('countdown');
      await Promise.all([
        // Releases the speech engine of the previous outcome, which Android may have unbound since.
        nativeAlarm.stopAlarm(),
        nativeAlarm.showFullScreenNotification(channelName, content.title, content.body),
        nativeAlarm.startSound(),
      ]);
    },
    stopAlarm() {
      cancelPrompt?.();
      return nativeAlarm.stopAlarm();
    },
    speakText: (text, language) => nativeAlarm.speakText(text, language),
  };
}
