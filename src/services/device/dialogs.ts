import type { AlertButton, AlertOptions } from 'react-native';

import { commonText } from '@/i18n/common';

interface DialogContent {
  title: string;
  message?: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface DialogOption<Value> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends DialogContent {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface ChooseRequest<Value> extends DialogContent {
  /** An Android dialog has at most three buttons, and one of them cancels. */
  options: [DialogOption<Value>] | [DialogOption<Value>, DialogOption<Value>];
}

export interface Dialogs {
  confirm: (request: ConfirmRequest) => Promise<boolean>;
  /** Resolves to the chosen option's value, or to undefined if the user cancels. */
  choose: <const Value>(request: ChooseRequest<Value>) => Promise<Value | undefined>;
}

/** The signature of React Native's `Alert.alert`. */
export type ShowAlert = (
  title: string,
  message: string | undefined,
  buttons: AlertButton[],
  options: AlertOptions,
) => void;

export function createDialogs(showAlert: ShowAlert): Dialogs {
  function choose<Value>(request: ChooseRequest<Value>): Promise<Value | undefined> {
    return new Promise((resolve) => {
      const cancel = (): void => resolve(undefined);
      const buttons: AlertButton[] = [
        { text: request.cancelLabel ?? commonText.cancel, style: 'cancel', onPress: cancel },
        ...request.options.map((option): AlertButton => ({
          text: option.label,
          style: option.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(option.value),
        })),
      ];
      // Android's back button and a tap outside the dialog call `onDismiss`.
      showAlert(request.title, request.message, buttons, { cancelable: true, onDismiss: cancel });
    });
  }

  return {
    choose,
    async confirm({ confirmLabel, isDestructive, ...content }) {
      const option = { value: true, label: confirmLabel, isDestructive };
      return (await choose({ ...content, options: [option] })) ?? false;
    },
  };
}
