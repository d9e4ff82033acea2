import { act, renderHook } from '@testing-library/react-native';

import { useCancellableTask } from '../useCancellableTask';

/** Starts a task that pauses at half of its progress. */
async function startTask() {
  const commitResult = jest.fn();
  const onError = jest.fn();
  let resumeTask;
  const hook = renderHook(() =>
    useCancellableTask(async (reportProgress) => {
      await reportProgress(0.5);
      await new Promise((resolve) => (resumeTask = resolve));
      await reportProgress(1);
      commitResult();
    }, onError),
  );
  await act(async () => void hook.result.current.run());
  return { ...hook, commitResult, onError, finishTask: () => act(async () => resumeTask()) };
}

beforeEach(() => jest.useFakeTimers());

test('exposes the progress of a running task', async () => {
  const { result } = await startTask();

  expect(result.current).toMatchObject({ isRunning: true, fraction: 0.5 });
});

test('stops a cancelled task at its next progress report, without an error', async () => {
  const { result, finishTask, commitResult, onError } = await startTask();

  result.current.cancel();
  await finishTask();

  expect(result.current.isRunning).toBe(false);
  expect(commitResult).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('stops a task when its screen closes', async () => {
  const { unmount, finishTask, commitResult } = await startTask();

  unmount();
  await finishTask();

  expect(commitResult).not.toHaveBeenCalled();
});
