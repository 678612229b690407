import { differenceBy } from 'es-toolkit';

import { listChallenges } from '@Generated/sdk.gen';
import type { ChallengeSummary } from '@Generated/types.gen';
import { useAccount } from '@Hooks/useAccount';
import {
  cachedBoardCollection,
  cachedSummariesCollection,
} from '@Services/Storage/collections/challengeCollections';
import { buildDeletes } from '@Stores/recordChanges';
import { GUEST_OWNER_ID } from '@Stores/RecordStores';

import { type CachedQuery, useCachedQuery } from './useCachedQuery';

export function useChallengeSummaries(isEnabled = true): CachedQuery<ChallengeSummary[]> {
  return useCachedQuery({
    collection: cachedSummariesCollection,
    id: useAccount().account?.id ?? GUEST_OWNER_ID,
    isEnabled,
    sendRequest: (client) => listChallenges({ client }),
    buildCleanup(cachedSummaries, summaries) {
      const leftSummaries = differenceBy(
        cachedSummaries,
        summaries,
        ({ challenge }) => challenge.id,
      );
      return buildDeletes(
        cachedBoardCollection,
        leftSummaries.map(({ challenge }) => challenge),
      );
    },
  });
}
