import { act, waitFor } from '@testing-library/react-native';

import type { DialogRequest, DialogService } from '@Services/Dialogs/DialogService';

export class FakeDialogService implements DialogService {
  openDialog: (DialogRequest<string> & { resolve(value: unknown): void }) | undefined;

  showDialog<Value extends string>(request: DialogRequest<Value>) {
    return new Promise<Value | undefined>((resolve) => {
      this.openDialog = { ...request, resolve };
    });
  }

  /** Presses the button named `label` in the open dialog. */
  async answerDialog(label: string) {
    await waitFor(() => expect(this.openDialog).toBeDefined());
    const { actions, cancelLabel, resolve } = this.openDialog!;
    expect([cancelLabel, ...actions.map((action) => action.label)]).toContain(label);
    this.openDialog = undefined;
    await act(async () => resolve(actions.find((action) => action.label === label)?.value));
  }
}
