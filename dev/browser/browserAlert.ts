import type { ShowAlert } from '@/services/device/dialogs';

const DIALOG_STYLE =
  'color-scheme: light dark; width: 260px; padding: 20px; border: 0; border-radius: 14px;' +
  'font: 15px system-ui; text-align: center; white-space: pre-line; overflow-wrap: anywhere';
const BUTTON_STYLE =
  'display: block; width: 100%; min-height: 44px; margin-top: 8px; font: inherit';

function createTextElement(tagName: string, text: string | undefined): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

/** `Alert.alert` as a `<dialog>` element. react-native-web's implementation does nothing. */
export const showBrowserAlert: ShowAlert = (title, message, buttons, options) => {
  const dialog = document.createElement('dialog');
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;
  dialog.style.cssText = DIALOG_STYLE;
  dialog.append(createTextElement('strong', title), createTextElement('p', message));

  function closeDialog(callback?: () => void): void {
    dialog.remove();
    callback?.();
  }

  for (const { text, onPress } of buttons) {
    const button = createTextElement('button', text);
    button.style.cssText = BUTTON_STYLE;
    button.addEventListener('click', () => closeDialog(onPress));
    dialog.append(button);
  }
  dialog.addEventListener('cancel', () => closeDialog(options.onDismiss));
  document.body.append(dialog);
  dialog.showModal();
};
