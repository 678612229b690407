import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccountSession } from '@Contexts/AccountProvider';

/** Opens sign-in if the session expires while this screen is focused. The screen stays mounted. */
export function useReturnToSignIn(): void {
  const navigation = useNavigation();
  const session = useAccountSession();

  useEffect(
    () =>
      session.store.subscribe(({ status }, previousState) => {
        const hasJustExpired = status === 'expired' && previousState.status === 'signedIn';
        if (hasJustExpired && navigation.isFocused()) navigation.navigate('SignIn');
      }),
    [navigation, session],
  );
}
