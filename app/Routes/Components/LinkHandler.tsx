import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { findLinkedInviteCode } from '@Domain/Challenges/invites';
import { usePreferences } from '@Hooks/usePreferences';

/** plugins/withHealthRationaleLink.js turns Health Connect's rationale intents into this link. */
const HEALTH_PRIVACY_URL = 'rotalift://health';

/** Opens the screen for a link. An invite waits until onboarding is complete. */
export function LinkHandler(): React.ReactNode {
  const navigation = useNavigation();
  const { hasOnboarded } = usePreferences();
  const [invite, setInvite] = useState<{ inviteCode: string }>();

  useEffect(() => {
    const openLink = (url: string): void => {
      const inviteCode = findLinkedInviteCode(url);
      if (inviteCode !== undefined) setInvite({ inviteCode });
      if (url === HEALTH_PRIVACY_URL) navigation.navigate('Health');
    };
    const openInitialLink = async (): Promise<void> =>
      openLink((await Linking.getInitialURL()) ?? '');
    void openInitialLink();
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [navigation]);

  useEffect(() => {
    if (invite && hasOnboarded) navigation.dispatch(StackActions.push('JoinChallenge', invite));
  }, [hasOnboarded, invite, navigation]);

  return null;
}
