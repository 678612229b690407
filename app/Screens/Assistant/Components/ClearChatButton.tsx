import { IconButton } from '@Components/IconButton';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import { useRecords } from '@Hooks/useRecords';
import { chatMessageCollection } from '@Services/Storage/collections/assistantCollections';
import { buildDeletes } from '@Stores/recordChanges';

export function ClearChatButton(): React.ReactNode {
  const messages = useRecords(chatMessageCollection);
  const commitChanges = useCommitChanges();
  if (messages.listDates().length === 0) return null;

  return (
    <IconButton
      icon="trash-outline"
      label="Clear chat"
      onPress={() =>
        commitChanges(buildDeletes(chatMessageCollection, messages.listAll()), 'Chat cleared')
      }
    />
  );
}
