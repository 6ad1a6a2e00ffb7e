export type NativeSmsResult =
  { status: 'sent' } | { status: 'failed'; reason: 'no_service' | 'radio_error'; error: string };

export interface NativeSmsRequest {
  to: string;
  text: string;
  /** An id from `listSimIds`, or null when that list is empty. */
  simId: number | null;
  /** Called when the network reports every part as delivered. Many networks never do. */
  onDelivered: () => void;
}

/** Silent SMS through the phone's own radio. */
export interface SmsSender {
  isPermitted(): boolean;
  /** Active subscription ids, the preferred one first. */
  listSimIds(): number[];
  /** Resolves `sent` only when the radio confirms every part. It may never settle. */
  sendText(request: NativeSmsRequest): Promise<NativeSmsResult>;
}
