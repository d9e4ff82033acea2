import type { AlertButton } from 'react-native';

import { createDialogs } from '@/services/device/dialogs';

interface OpenDialog {
  title: string;
  message: string | undefined;
  buttons: AlertButton[];
}

/** Dialogs that stay open until the test presses one of their buttons. */
export function createTestDialogs() {
  let openDialog: OpenDialog | undefined;

  function getOpenDialog(): OpenDialog {
    if (!openDialog) throw new Error('No dialog is open');
    return openDialog;
  }

  return {
    ...createDialogs((title, message, buttons) => {
      openDialog = { title, message, buttons };
    }),
    getOpenDialog,
    hasOpenDialog: () => openDialog !== undefined,
    pressButton(label: string) {
      const { title, buttons } = getOpenDialog();
      const button = buttons.find(({ text }) => text === label);
      if (!button) throw new Error(`Dialog "${title}" has no button "${label}"`);
      openDialog = undefined;
      button.onPress?.();
    },
  };
}
