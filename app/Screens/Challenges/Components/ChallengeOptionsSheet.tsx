import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import { deleteChallenge, leaveChallenge } from '@Generated/sdk.gen';
import type { ChallengeDetails } from '@Generated/types.gen';

import { type ChallengeAction, useChallengeAction } from '../hooks/useChallengeAction';

interface ChallengeOptionsSheetProps {
  challenge: ChallengeDetails;
  isOwner: boolean;
  onClose(): void;
}

export function ChallengeOptionsSheet({
  challenge,
  isOwner,
  onClose,
}: ChallengeOptionsSheetProps): React.ReactNode {
  const navigation = useNavigation();
  const runAction = useChallengeAction();
  const path = { challenge_id: challenge.id };
  const closeBoard = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const closeAndRun = (action: ChallengeAction): void => {
    onClose();
    runAction({ ...action, onSuccess: closeBoard });
  };

  const leaveAction: ChallengeAction = {
    confirmation: {
      title: 'Leave this challenge?',
      message: isOwner
        ? 'Your score is taken off the board, and the person who joined first becomes the owner.'
        : 'Your score is taken off the board.',
      label: 'Leave',
    },
    sendRequest: (client) => leaveChallenge({ client, path }),
    successMessage: 'You left the challenge',
  };
  const deleteAction: ChallengeAction = {
    confirmation: {
      title: 'Delete this challenge?',
      message: "It's deleted for everyone, with all scores. This can't be undone.",
      label: 'Delete',
    },
    sendRequest: (client) => deleteChallenge({ client, path }),
    successMessage: 'Challenge deleted',
  };

  return (
    <Sheet title="Challenge options" onClose={onClose}>
      {challenge.memberCount > 1 && (
        <ListRow
          icon="exit-outline"
          title="Leave challenge"
          onPress={() => closeAndRun(leaveAction)}
        />
      )}
      {isOwner && (
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete challenge"
          onPress={() => closeAndRun(deleteAction)}
        />
      )}
    </Sheet>
  );
}
