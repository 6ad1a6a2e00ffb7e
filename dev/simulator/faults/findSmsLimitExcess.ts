import type { InvariantInput } from './InvariantInput';

export const MAX_PARTS_PER_MINUTE = 28;

export function findSmsLimitExcess({ phone }: InvariantInput): string[] {
  const partCount = phone.smsSender.getPeakPartCount();
  if (partCount <= MAX_PARTS_PER_MINUTE) return [];
  return [`native SMS parts in 60 s must be at most ${MAX_PARTS_PER_MINUTE}, got ${partCount}`];
}
