import { createStore } from 'zustand/vanilla';

import type { AlarmContent } from '../../../mobile/src/interfaces/Alarm';
import type { LocalNotification } from '../../../mobile/src/interfaces/Notifier';
import type { FakePhone } from '../../../mobile/test/fakes/FakePhone';
import type { PhoneEvent } from '../../../mobile/test/fakes/phoneEvent';

export type ScreenState = 'foreground' | 'background' | 'locked';

export interface SystemUiState {
  screenState: ScreenState;
  /** Also true while an alert is shown over Android's lock screen. */
  isAppVisible: boolean;
  notifications: LocalNotification[];
  alarm: AlarmContent | null;
  lastSpokenText: string | null;
}

/** What the operating system shows and plays around the app. */
export class SystemUi {
  readonly store = createStore<SystemUiState>(() => ({
    screenState: 'foreground',
    isAppVisible: true,
    notifications: [],
    alarm: null,
    lastSpokenText: null,
  }));

  constructor(private readonly phone: FakePhone) {
    phone.observeEvents((event) => this.handleEvent(event));
  }

  setScreenState(screenState: ScreenState): void {
    this.store.setState({ screenState });
    this.phone.lockScreen.setLocked(screenState === 'locked');
    this.phone.system.setForeground(screenState === 'foreground');
  }

  /** A tap on the lock screen unlocks the phone first. */
  tapNotification(id: string): void {
    const { notifier } = this.phone;
    if (this.store.getState().screenState === 'locked') this.setScreenState('foreground');
    // The app can remove the notification as it opens.
    if (notifier.visible.some((notification) => notification.id === id)) {
      notifier.tapNotification(id);
    }
    this.store.setState({ screenState: 'foreground' });
  }

  private handleEvent({ type }: PhoneEvent): void {
    const { alarm, notifier, system } = this.phone;
    if (type === 'alarm_started' || type === 'alert_visibility_changed') this.updateLockScreen();
    this.store.setState({
      isAppVisible: system.isInForeground(),
      notifications: notifier.visible,
      alarm: alarm.content,
      lastSpokenText: alarm.spokenTexts.at(-1)?.text ?? null,
    });
  }

  /** The alarm's full-screen intent opens the app over the lock screen until the alert closes. */
  private updateLockScreen(): void {
    const { alarm, lockScreen, system } = this.phone;
    if (!lockScreen.isLocked()) return;
    if (!lockScreen.isAlertVisible) return system.setForeground(false);
    const canOpenApp = system.status.canUseFullScreenAlerts && system.isGranted('notifications');
    if (alarm.isSounding() && canOpenApp) system.setForeground(true);
  }
}
