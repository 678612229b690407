import { useNavigation } from '@react-navigation/native';

import { Button } from '@Components/Button';
import { useEntitlement } from '@Hooks/useEntitlement';

export function UnlockPlansButton(): React.ReactNode {
  const { navigate } = useNavigation();
  const { isSignedIn, canStartTrial } = useEntitlement();
  return (
    <Button
      label={canStartTrial || !isSignedIn ? 'Start trial' : 'Upgrade'}
      onPress={() => navigate('Subscription')}
    />
  );
}
