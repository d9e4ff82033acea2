import type { PropsWithChildren, ReactElement } from 'react';

import type { TaskStatus } from '@/ui/hooks/useCancellableTask';

import { BottomBar } from './BottomBar';
import { ProgressBar } from './ProgressBar';

interface TaskBarProps extends PropsWithChildren {
  task: TaskStatus;
  progressLabel: string;
}

/**
 * A `BottomBar` that shows the progress of `task` in place of its buttons. Cancel appears only after
 * the first progress, so the second tap of a double tap does not land on it.
 */
export function TaskBar({ task, progressLabel, children }: TaskBarProps): ReactElement {
  const { isRunning, fraction, cancel } = task;
  const canCancel = fraction > 0 && fraction < 1;
  return (
    <BottomBar>
      {isRunning ? (
        <ProgressBar
          label={progressLabel}
          fraction={fraction}
          onCancel={canCancel ? cancel : undefined}
        />
      ) : (
        children
      )}
    </BottomBar>
  );
}
