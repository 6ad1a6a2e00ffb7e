import type { Language } from '../domain/language';

export interface AlarmContent {
  title: string;
  body: string;
  spokenPrompt: string;
  language: Language;
}

/** Calls take effect in the order in which they were made. */
export interface Alarm {
  /**
   * Repeats the alarm sound, vibration and spoken prompt until `stopAlarm`, and posts the countdown
   * notification: full-screen on Android, time-sensitive or critical on iOS.
   */
  startAlarm(content: AlarmContent): Promise<void>;
  stopAlarm(): Promise<void>;
  speakText(text: string, language: Language): Promise<void>;
}
