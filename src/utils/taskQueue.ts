export type EnqueueTask = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Each task starts when the one before it has settled. A rejection reaches only its own caller. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
