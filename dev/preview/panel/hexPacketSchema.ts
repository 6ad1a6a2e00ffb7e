import { z } from 'zod';

/** Accepts any number of bytes, so that the app's own length check can be tried. */
export const hexPacketSchema = z
  .string()
  .overwrite((text) => text.replace(/\b0x|[\s:,-]/gi, ''))
  .min(1, { error: 'Enter the packet in hex, such as 01 C8 C0 27 09 00 56 71.', abort: true })
  .regex(/^[0-9a-f]+$/i, { error: 'Use only the hex digits 0 to 9 and A to F.', abort: true })
  .refine((digits) => digits.length % 2 === 0, {
    error: ({ input }) => `A byte has two hex digits, but this has ${String(input).length} in all.`,
  })
  .transform((digits) => z.util.hexToUint8Array(digits));
