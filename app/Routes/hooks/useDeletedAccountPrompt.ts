import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '@Hooks/useAccount';

/** Opens the keep-or-erase choice when the account is found deleted, and at each later launch. */
export function useDeletedAccountPrompt(): void {
  const navigation = useNavigation();
  const isDeleted = useAccount().status === 'deleted';

  useEffect(() => {
    if (isDeleted) navigation.navigate('DeleteAccount');
  }, [isDeleted, navigation]);
}
