interface DialogAction<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string> {
  title: string;
  message: string;
  /** Android shows at most two actions beside the cancel button. */
  actions: [DialogAction<Value>] | [DialogAction<Value>, DialogAction<Value>];
  cancelLabel: string;
}

export interface DialogService {
  /** Resolves with the chosen action's value, or undefined if the user cancels. */
  showDialog<Value extends string>(request: DialogRequest<Value>): Promise<Value | undefined>;
}
