import mapValues from 'lodash/mapValues.js';

const READ_METHOD_PATTERN = /^(get|read|list)/;

/**
 * Wraps a device's stores for one run of the app, so that any write or deletion can fail.
 * `offset` counts writes from now, across all three stores: 0 is the next write.
 */
export function injectWriteFaults({ storage, keyStore, fileSystem }) {
  const failingIndexes = new Set();
  let stopIndex = Infinity;
  let writeCount = 0;

  function wrapMethod(method, methodName) {
    if (READ_METHOD_PATTERN.test(methodName)) return method;
    return async (...args) => {
      const writeIndex = writeCount;
      writeCount += 1;
      if (writeIndex >= stopIndex || failingIndexes.has(writeIndex)) {
        throw new Error(`Injected failure of ${methodName} at writeIndex ${writeIndex}`);
      }
      return method(...args);
    };
  }

  return {
    services: mapValues({ storage, keyStore, fileSystem }, (service) =>
      mapValues(service, wrapMethod),
    ),
    failWrite(offset) {
      failingIndexes.add(writeCount + offset);
    },
    /** Simulates a killed app: neither that write nor any later one reaches the device. */
    stopAtWrite(offset) {
      stopIndex = Math.min(stopIndex, writeCount + offset);
    },
    hasStopped: () => writeCount > stopIndex,
    getWriteCount: () => writeCount,
  };
}
