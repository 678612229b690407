import { z } from 'zod';

import { idSchema } from '@Domain/fieldSchemas';
import type { Board, ChallengeSummary } from '@Generated/types.gen';
import { zBoard, zChallengeSummary } from '@Generated/zod.gen';

import type { Collection } from '../Collection';

export interface CachedReply<Reply> {
  id: string;
  reply: Reply;
}

/** The latest reply of GET /challenges, under the account's id. */
export const cachedSummariesCollection: Collection<CachedReply<ChallengeSummary[]>> = {
  name: 'cachedChallengeSummaries',
  scope: 'deviceAccount',
  schema: z.object({ id: idSchema, reply: z.array(zChallengeSummary) }),
};

/** The latest board, under the challenge's id. */
export const cachedBoardCollection: Collection<CachedReply<Board>> = {
  name: 'cachedBoards',
  scope: 'deviceAccount',
  schema: z.object({ id: idSchema, reply: zBoard }),
};
