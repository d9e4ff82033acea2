import { create } from 'zustand';

import { announceMessage } from './announcements';
import type { Action } from './types';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 15_000;

export interface ToastContent {
  message: string;
  tone?: 'neutral' | 'danger';
  action?: Action;
}

export const useToastStore = create<{ toast?: ToastContent }>(() => ({}));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows `toast` on the focused screen, in place of the current toast. */
export function showToast(toast: ToastContent): void {
  const needsAttention = toast.action !== undefined || toast.tone === 'danger';
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
  useToastStore.setState({ toast });
  announceMessage(toast.message);
}

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: undefined });
}

/** Dismisses the toast before its action runs, so that a second press finds no action. */
export function runToastAction(): void {
  const action = useToastStore.getState().toast?.action;
  dismissToast();
  action?.onPress();
}
