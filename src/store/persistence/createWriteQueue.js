import { createSerialQueue } from '../../utils/createSerialQueue.js';

const WRITE_INTERVAL_MS = 200;
const RETRY_INTERVAL_MS = 2000;

/**
 * Runs storage tasks one at a time, and decides when `writeChanges` runs. `writeChanges` resolves
 * to whether it stored the state, and `hasChanges` returns whether there is anything to write.
 */
export function createWriteQueue({ hasChanges, writeChanges }) {
  const enqueueTask = createSerialQueue();
  let isThrottled = false;
  let timeoutId;

  function startInterval(intervalMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => {
      isThrottled = false;
      requestWrite();
    }, intervalMs);
    // Under Node, endless retries must not keep the process alive.
    timeoutId.unref?.();
  }

  /** Writes without waiting for the interval. Resolves to whether the state is stored. */
  function flushChanges() {
    isThrottled = true;
    return enqueueTask(async () => {
      const isStored = await writeChanges();
      startInterval(isStored ? WRITE_INTERVAL_MS : RETRY_INTERVAL_MS);
      return isStored;
    });
  }

  /** Writes now, or when the interval after the previous write ends. */
  function requestWrite() {
    if (!isThrottled && hasChanges()) flushChanges();
  }

  return { enqueueTask, requestWrite, flushChanges };
}
