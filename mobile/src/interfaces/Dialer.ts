export interface Dialer {
  /** True on Android with the call permission. */
  canPlaceDirectCall(): boolean;
  /** Requests a call on speaker, also while locked. Resolving does not mean that it connected. */
  placeCall(number: string): Promise<void>;
  /** Opens the prefilled dialer from the foreground. Rejects when the phone has no dialer. */
  openDialer(number: string): Promise<void>;
}
