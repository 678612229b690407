import { StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { Card } from '@Components/Card';
import { Sheet } from '@Components/Sheet';
import { useServices } from '@Contexts/ServicesContext';
import { buildInviteMessage } from '@Domain/Challenges/invites';
import { replaceInviteCode } from '@Generated/sdk.gen';
import type { ChallengeDetails } from '@Generated/types.gen';
import { showErrorMessage } from '@Hooks/flashMessages';

import { useChallengeAction } from '../hooks/useChallengeAction';

interface InviteSheetProps {
  challenge: ChallengeDetails;
  inviteCode: string;
  onClose(): void;
}

export function InviteSheet({ challenge, inviteCode, onClose }: InviteSheetProps): React.ReactNode {
  const services = useServices();
  const runAction = useChallengeAction();

  const shareInvite = (): Promise<void> =>
    services.export.shareMessage(buildInviteMessage(challenge.name, inviteCode)).catch((error) => {
      console.error('shareMessage failed', error);
      showErrorMessage("The invite couldn't be shared. Give people the code instead.");
    });
  const replaceCode = (): void =>
    runAction({
      confirmation: {
        title: 'Get a new code?',
        message: 'Invites you already sent stop working. Everyone who has joined stays.',
        label: 'Replace code',
      },
      sendRequest: (client) => replaceInviteCode({ client, path: { challenge_id: challenge.id } }),
      successMessage: 'Invite code replaced',
    });

  return (
    <Sheet title="Invite people" onClose={onClose}>
      <Card>
        <AppText selectable variant="display" align="center" style={styles.code}>
          {inviteCode}
        </AppText>
        <Caption align="center">Up to 50 people can take part with this code.</Caption>
      </Card>
      <Button icon="share-outline" label="Share invite" onPress={shareInvite} />
      <Button variant="text" label="Get a new code" onPress={replaceCode} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
