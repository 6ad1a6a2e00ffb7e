/** Android only; on iOS an app never appears over the lock screen. */
export interface LockScreen {
  isLocked(): boolean;
  /** Lets the app's window appear over the lock screen, also in an activity created later. */
  setAlertVisible(isVisible: boolean): Promise<void>;
}
