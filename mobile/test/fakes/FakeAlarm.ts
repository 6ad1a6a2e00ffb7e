import type { Language } from '../../src/domain/language';
import type { Alarm, AlarmContent } from '../../src/interfaces/Alarm';
import type { FakeEnvironment } from './FakeEnvironment';

export class FakeAlarm implements Alarm {
  /** Null while the alarm is silent. */
  content: AlarmContent | null = null;
  readonly spokenTexts: { text: string; language: Language }[] = [];

  constructor(private readonly environment: FakeEnvironment) {}

  async startAlarm(content: AlarmContent): Promise<void> {
    this.content = content;
    this.environment.events.emitValue({ type: 'alarm_started', content });
  }

  async stopAlarm(): Promise<void> {
    if (!this.isSounding()) return;
    this.content = null;
    this.environment.events.emitValue({ type: 'alarm_stopped' });
  }

  async speakText(text: string, language: Language): Promise<void> {
    this.spokenTexts.push({ text, language });
    this.environment.events.emitValue({ type: 'text_spoken', text });
  }

  isSounding(): boolean {
    return this.content !== null;
  }
}
