export type WriteQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/**
 * Returns a function that runs tasks one at a time, in call order. AsyncStorage does not order
 * concurrent writes on Android. A rejected task does not block the tasks after it.
 */
export function createWriteQueue(): WriteQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
