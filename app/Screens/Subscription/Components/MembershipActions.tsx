import { useNavigation } from '@react-navigation/native';

import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { useBilling } from '@Contexts/AccountProvider';
import { showErrorMessage, showSuccessMessage } from '@Hooks/flashMessages';
import { useApiAction } from '@Hooks/useApiAction';
import { useEntitlement } from '@Hooks/useEntitlement';

const UNAVAILABLE_MESSAGE = "Membership can't be bought in this version of the app.";

export function MembershipActions(): React.ReactNode {
  const navigation = useNavigation();
  const billing = useBilling();
  const { tier, isSignedIn } = useEntitlement();
  const openSignIn = (): void => navigation.navigate('SignIn');

  const purchase = useApiAction(async () => {
    const result = await billing.purchase('monthly');
    if (result === 'purchased') showSuccessMessage("You're now a member");
    if (result === 'declined') showErrorMessage("The payment was declined. You weren't charged.");
    if (result === 'unavailable') showErrorMessage(UNAVAILABLE_MESSAGE);
  });

  const restore = useApiAction(async () => {
    const entitlement = await billing.restore();
    if (entitlement.tier === 'member') showSuccessMessage('Membership restored');
    else showErrorMessage('This account has no active membership.');
  });

  if (tier === 'member') return null;

  return (
    <>
      {billing.canPurchase ? (
        <Button
          variant="secondary"
          label="Become a member"
          isLoading={purchase.isPending}
          onPress={isSignedIn ? purchase.mutate : openSignIn}
        />
      ) : (
        <Caption>{UNAVAILABLE_MESSAGE}</Caption>
      )}
      <Button
        variant="text"
        label="Restore membership"
        isLoading={restore.isPending}
        onPress={isSignedIn ? restore.mutate : openSignIn}
      />
    </>
  );
}
