import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import type { RecordChange } from '@Stores/recordChanges';

import { useCommitChanges } from './useCommitChanges';

export interface EditorScreen {
  /** Closes the screen if `changes` are saved, and otherwise keeps the form. */
  commitAndClose(changes: readonly RecordChange[], undoMessage?: string): void;
  /** Closes the screen without asking. */
  closeScreen(): void;
}

/**
 * Asks before the user leaves unsaved input, and ignores a second tap on Save. Closing goes back
 * one screen unless `leaveScreen` navigates elsewhere.
 */
export function useEditorScreen(isDirty: boolean, leaveScreen?: () => void): EditorScreen {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const commitChanges = useCommitChanges();
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isClosingRef.current ||
      (await dialogs.showDialog({
        title: 'Discard your changes?',
        message: "What you've entered here hasn't been saved.",
        actions: [{ value: 'discard', label: 'Discard', isDestructive: true }],
        cancelLabel: 'Keep editing',
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  const closeScreen = (): void => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    (leaveScreen ?? navigation.goBack)();
  };

  return {
    closeScreen,
    commitAndClose(changes, undoMessage) {
      if (!isClosingRef.current && commitChanges(changes, undoMessage)) closeScreen();
    },
  };
}
