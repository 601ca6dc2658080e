export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a function that runs each task after all earlier ones have settled. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
