/** Returns `run(task)`, which starts each task after the previous one has settled. */
export const createTaskQueue = () => {
  let previousTask = Promise.resolve();
  return (task) => {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
};
