export type RunSerially = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in call order. A task's rejection reaches only its own caller. */
export function createSerialQueue(): RunSerially {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
