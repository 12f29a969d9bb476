import { z } from 'zod';

export const switchesSchema = z.object({
  /** Added before every response. */
  delayMs: z.int().min(0).max(600_000),
  /** Closes every connection without a response. */
  isOffline: z.boolean(),
  /** Answers every write of a record with 400 `validation_failed`. */
  isRejecting: z.boolean(),
  /** The same, only for these ids. */
  rejectedRecordIds: z.array(z.string().trim().toLowerCase()),
});
export type FakeServerSwitches = z.infer<typeof switchesSchema>;

export function createDefaultSwitches(): FakeServerSwitches {
  return { delayMs: 0, isOffline: false, isRejecting: false, rejectedRecordIds: [] };
}
