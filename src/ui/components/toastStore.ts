import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Action } from './types';

export interface ToastContent {
  message: string;
  tone?: 'neutral' | 'danger';
  action?: Action;
}

export const useToastStore = create<{ toast?: ToastContent }>(() => ({}));

/** Shows `toast` on the focused screen, in place of the current toast. */
export function showToast(toast: ToastContent): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: undefined });
}

/** Dismisses the toast before its action runs, so that a second press finds no action. */
export function runToastAction(): void {
  const action = useToastStore.getState().toast?.action;
  dismissToast();
  action?.onPress();
}
