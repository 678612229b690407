import type { PropsWithChildren } from 'react';

import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Layout';
import type { CardRow, ChatMessage } from '@Domain/Assistant/chat';

import { type Confirmation, useChatRecords } from '../../hooks/useChatRecords';
import { CardRows } from '../CardRows';

export const STALE_SESSION_WARNING = 'That workout has changed since you asked. Ask again.';

/** A proposal derives its rows and changes from the current records, on every render. */
export interface ChangeProps<Change> {
  message: ChatMessage;
  change: Change;
}

interface ProposalProps extends PropsWithChildren {
  message: ChatMessage;
  rows?: CardRow[];
  warning?: string;
  /** Absent if the change cannot be confirmed from the card. */
  confirmation?: Omit<Confirmation, 'rows'>;
}

/** The body of an open change card. Children are further buttons. */
export function Proposal({
  message,
  rows = [],
  warning,
  confirmation,
  children,
}: ProposalProps): React.ReactNode {
  const { confirmProposal, discardProposal } = useChatRecords();

  return (
    <>
      <CardRows rows={rows} />
      {warning !== undefined && (
        <Row>
          <Icon name="warning-outline" size={20} color="warningText" />
          <Caption color="text">{warning}</Caption>
        </Row>
      )}
      <Row isWrapping justify="flex-end">
        <Button variant="text" label="Discard" onPress={() => discardProposal(message.id, rows)} />
        {children}
        {confirmation && (
          <Button
            label="Confirm"
            onPress={() => confirmProposal(message.id, { ...confirmation, rows })}
          />
        )}
      </Row>
    </>
  );
}
