import { StyleSheet } from 'react-native';

import { Caption } from '@Components/Caption';
import { TextField } from '@Components/Fields/TextField';
import { IconButton } from '@Components/IconButton';
import type { ChatDraft, OutgoingMessage } from '@Domain/Assistant/chat';
import { REQUEST_KINDS } from '@Domain/Assistant/requestKinds';

import { usePendingMessage } from '../hooks/useAiRequest';
import type { AttachedPhoto } from '../hooks/useAttachedPhoto';
import { useChatRecords, useDraft } from '../hooks/useChatRecords';
import { KindChips } from './KindChips';
import { PhotoField } from './PhotoField';

const DEFAULT_MEAL_QUESTION = "What's in this meal?";

interface ComposerProps {
  photo: AttachedPhoto;
  /** False leaves only the text box, for rule-based questions. */
  isAiOffered: boolean;
  error: string | undefined;
  onEdit(): void;
  onSubmit(message: OutgoingMessage): void;
}

export function Composer({
  photo,
  isAiOffered,
  error,
  onEdit,
  onSubmit,
}: ComposerProps): React.ReactNode {
  const draft = useDraft();
  const { updateDraft } = useChatRecords();
  const isSending = usePendingMessage() !== undefined;
  const kind = isAiOffered ? draft.kind : 'reply';
  const { placeholder, acceptsPhoto } = REQUEST_KINDS[kind];
  const textKey = kind === 'roster' ? 'rosterName' : 'text';
  const photoUri = acceptsPhoto ? photo.photoUri : null;
  const text = draft[textKey].trim() || (kind === 'meal' && photoUri ? DEFAULT_MEAL_QUESTION : '');

  const editDraft = (update: Partial<ChatDraft>): void => {
    updateDraft(update);
    onEdit();
  };

  return (
    <>
      {isAiOffered && (
        <KindChips value={kind} onChange={(chosenKind) => editDraft({ kind: chosenKind })} />
      )}
      {acceptsPhoto && !isSending && <PhotoField {...photo} onEdit={onEdit} />}
      <TextField
        multiline={kind !== 'roster'}
        label={kind === 'roster' ? 'Your name on the roster' : 'Message'}
        isLabelHidden={kind !== 'roster'}
        placeholder={isSending ? 'Waiting for the answer' : placeholder}
        value={isSending ? '' : draft[textKey]}
        readOnly={isSending}
        error={error}
        style={styles.input}
        onChangeText={(value) => editDraft({ [textKey]: value })}
        trailing={
          <IconButton
            icon="send"
            label="Send"
            color="accentText"
            isDisabled={isSending || (text === '' && photoUri === null)}
            onPress={() => onSubmit({ kind, text, photoUri })}
          />
        }
      />
      <Caption align="center">AI estimates may be wrong. Not medical advice.</Caption>
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
