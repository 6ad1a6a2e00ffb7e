export type SerialQueue = (operation: () => Promise<unknown>) => Promise<void>;

/** Runs each operation after the previous one has settled. A failure rejects only its own call. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return async (operation) => {
    const result = tail.then(operation);
    tail = Promise.allSettled([result]);
    await result;
  };
}
