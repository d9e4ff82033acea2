import { router } from 'expo-router';

import { InventoryError, type InventoryProblem } from '@/core/errors';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import type { Undo } from '@/repositories/recordWriter';
import { showToast, type Action } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

/** Returns a link to Plans if a larger plan of this account would resolve `problem`. */
export function findPlansAction(problem: InventoryProblem): Action | undefined {
  if (problem.code !== 'plan_limit' || !problem.isOwnPlan) return undefined;
  return {
    label: commonText.seePlans,
    onPress: () => router.navigate(routes.plans(problem.limit)),
  };
}

function findErrorAction(error: unknown): Action | undefined {
  return error instanceof InventoryError ? findPlansAction(error.problem) : undefined;
}

export function showError(error: unknown, message: string = describeError(error)): void {
  showToast({ message, tone: 'danger', action: findErrorAction(error) });
}

/** A failed `undo` wrote nothing, so its error offers another attempt, or Plans at a limit. */
export function showUndoToast(message: string, undo: Undo): void {
  async function runUndo(): Promise<void> {
    try {
      await undo();
      showToast({ message: commonText.undone });
    } catch (error) {
      const action = findErrorAction(error) ?? { label: commonText.retry, onPress: runUndo };
      showToast({ message: describeError(error), tone: 'danger', action });
    }
  }

  showToast({ message, action: { label: commonText.undo, onPress: runUndo } });
}
