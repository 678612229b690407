import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { KeyValueStorage } from '../Storage/StorageService';

const CHECKPOINT_KEY = 'syncCheckpoint';

const checkpointSchema = z.object({
  /** The server's generation for which every local record is uploaded or queued. */
  generation: z.number().optional(),
  /** Every change up to this revision has been pulled. */
  revision: z.number(),
  /** Epoch milliseconds on the phone's clock. */
  lastSyncedAt: z.number().optional(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

/** An absent or unreadable checkpoint causes a full upload and pull. */
export function readCheckpoint(storage: KeyValueStorage): Checkpoint {
  const value = storage.getString(CHECKPOINT_KEY) ?? '';
  const [, checkpoint] = attempt(() => checkpointSchema.parse(JSON.parse(value)));
  return checkpoint ?? { revision: 0 };
}

export function updateCheckpoint(storage: KeyValueStorage, update: Partial<Checkpoint>): void {
  storage.set(CHECKPOINT_KEY, JSON.stringify({ ...readCheckpoint(storage), ...update }));
}
