/** Returns `enqueueTask(task)`, which runs `task` once every earlier task has settled. */
export function createSerialQueue() {
  let previousSettlement = Promise.resolve();

  return function enqueueTask(task) {
    const result = previousSettlement.then(() => task());
    previousSettlement = Promise.allSettled([result]);
    return result;
  };
}
