import { useNavigation } from '@react-navigation/native';

import { Button } from '@Components/Button';
import { useAccountSession } from '@Contexts/AccountProvider';
import { startTrial } from '@Generated/sdk.gen';
import { showSuccessMessage } from '@Hooks/flashMessages';
import { useApiAction } from '@Hooks/useApiAction';
import { useEntitlement } from '@Hooks/useEntitlement';

const ERROR_MESSAGES = {
  trial_used: 'This account has already used its trial.',
  already_member: "You're already a member, so there's no need for the trial.",
};

export function TrialButton(): React.ReactNode {
  const navigation = useNavigation();
  const session = useAccountSession();
  const { isSignedIn } = useEntitlement();

  const trialStart = useApiAction(async () => {
    try {
      await session.changeAccount((client) => startTrial({ client }));
      showSuccessMessage('Your trial has started');
    } catch (error) {
      // After a refusal or a lost reply, the cached entitlement is out of date.
      void session.refreshAccount();
      throw error;
    }
  }, ERROR_MESSAGES);

  return isSignedIn ? (
    <Button label="Start trial" isLoading={trialStart.isPending} onPress={trialStart.mutate} />
  ) : (
    <Button label="Sign in to start the trial" onPress={() => navigation.navigate('SignIn')} />
  );
}
