import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { CHALLENGES_QUERY_KEY } from '@Constants/QueryKeys';
import { useStores } from '@Contexts/StoresProvider';
import type { Client } from '@Generated/client';
import { useAccount, useApiClient } from '@Hooks/useAccount';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import type { Collection } from '@Services/Storage/Collection';
import type { CachedReply } from '@Services/Storage/collections/challengeCollections';
import { buildSaves, type RecordChange } from '@Stores/recordChanges';

interface CachedQueryOptions<Reply> {
  collection: Collection<CachedReply<Reply>>;
  id: string;
  isEnabled?: boolean;
  sendRequest(client: Client): Promise<{ data: Reply }>;
  /** Returns further changes to commit when `reply` replaces `cachedReply`. */
  buildCleanup?(cachedReply: Reply, reply: Reply): RecordChange[];
}

export interface CachedQuery<Reply> {
  queryKey: QueryKey;
  reply: Reply | undefined;
  error: Error | null;
  isLoading: boolean;
}

/** A challenge query whose latest reply is stored, so that it shows offline after a restart. */
export function useCachedQuery<Reply extends object>({
  collection,
  id,
  isEnabled = true,
  sendRequest,
  buildCleanup,
}: CachedQueryOptions<Reply>): CachedQuery<Reply> {
  const stores = useStores();
  const commitChanges = useCommitChanges();
  const client = useApiClient();
  const { status, account } = useAccount();
  const readCachedReply = (): Reply | undefined => stores.getReader(collection).getById(id)?.reply;

  const queryKey = [CHALLENGES_QUERY_KEY, account?.id, collection.name, id];
  const { data, error, isLoading } = useQuery({
    queryKey,
    queryFn: async () => (await sendRequest(client)).data,
    enabled: isEnabled && status === 'signedIn',
  });

  const saveReply = useEffectEvent((reply: Reply) => {
    const cachedReply = readCachedReply();
    if (cachedReply === reply) return;
    const cleanup = cachedReply && buildCleanup ? buildCleanup(cachedReply, reply) : [];
    commitChanges([...cleanup, ...buildSaves(collection, [{ id, reply }])]);
  });
  useEffect(() => {
    if (data) saveReply(data);
  }, [data]);

  return { queryKey, error, isLoading, reply: isEnabled ? (data ?? readCachedReply()) : undefined };
}
