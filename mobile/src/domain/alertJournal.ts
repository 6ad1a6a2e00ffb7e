import { z } from 'zod';

/** Alert state that must outlive both the process and the deletion of an incident. */
export const alertJournalSchema = z.object({
  handledEvents: z.array(
    z.object({
      bleId: z.string(),
      type: z.enum(['crash', 'sos']),
      uptimeMs: z.number(),
      receivedAt: z.number(),
      incidentId: z.string(),
    }),
  ),
  /** The native SMS submissions that still count toward Android's limit. */
  nativeSubmissions: z.array(
    z.object({ at: z.number(), partCount: z.number(), isSupplement: z.boolean() }),
  ),
  /** Incidents whose rows the server has yet to erase. */
  serverDeletionIds: z.array(z.string()),
});

export type AlertJournal = z.infer<typeof alertJournalSchema>;

export const EMPTY_JOURNAL: AlertJournal = {
  handledEvents: [],
  nativeSubmissions: [],
  serverDeletionIds: [],
};

export const clockCheckpointSchema = z.object({
  /** The runtime's time at its latest write. */
  savedAt: z.number(),
  /** How far `savedAt` was ahead of the wall clock. */
  offsetMs: z.number(),
  /** The monotonic time at `savedAt`. */
  elapsedMs: z.number(),
});

export type ClockCheckpoint = z.infer<typeof clockCheckpointSchema>;
