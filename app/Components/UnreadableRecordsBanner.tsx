import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@Contexts/StoresProvider';
import { formatCount } from '@Utils/text';

import { Banner } from './Banner';

export function UnreadableRecordsBanner(): React.ReactNode {
  const unreadableCount = useStore(useStores().unreadableKeysStore, ({ keys }) => keys.size);
  const [dismissedCount, setDismissedCount] = useState(0);
  if (unreadableCount === dismissedCount) return null;

  return (
    <Banner
      tone="warning"
      message={`${formatCount(unreadableCount, 'saved item')} couldn't be read. Nothing was deleted, and everything else is here.`}
      action={{ label: 'OK', onPress: () => setDismissedCount(unreadableCount) }}
    />
  );
}
