import type { DialogService } from '@Services/Dialogs/DialogService';

function createTextElement(tagName: 'h3' | 'p' | 'button', text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

export const browserDialogService: DialogService = {
  showDialog: ({ title, message, actions, cancelLabel }) =>
    new Promise((resolve) => {
      const dialog = document.createElement('dialog');
      dialog.style.cssText =
        'max-width: 280px; border: 0; border-radius: 14px; font-family: sans-serif';
      dialog.append(createTextElement('h3', title), createTextElement('p', message));

      for (const { label, value } of [{ label: cancelLabel, value: '' }, ...actions]) {
        const button = createTextElement('button', label);
        button.style.cssText = 'margin: 4px; padding: 10px';
        button.onclick = () => dialog.close(value);
        dialog.append(button);
      }
      dialog.onclose = () => {
        dialog.remove();
        resolve(actions.find(({ value }) => value === dialog.returnValue)?.value);
      };
      document.body.append(dialog);
      dialog.showModal();
    }),
};
