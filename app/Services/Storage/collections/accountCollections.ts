import { z } from 'zod';

import { idSchema } from '@Domain/fieldSchemas';
import { zAccount } from '@Generated/zod.gen';

import type { Collection } from '../Collection';

const cachedAccountSchema = z.object({
  id: idSchema,
  status: z.enum(['signedIn', 'expired', 'deleted']),
  account: zAccount,
  /** The server's clock minus the phone's, in milliseconds. */
  clockOffset: z.number(),
});

export type CachedAccount = z.infer<typeof cachedAccountSchema>;

/** The latest reply of GET /me, under the account's id. */
export const cachedAccountCollection: Collection<CachedAccount> = {
  name: 'cachedAccounts',
  scope: 'device',
  schema: cachedAccountSchema,
};
