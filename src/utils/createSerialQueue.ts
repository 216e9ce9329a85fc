import { ignoreError } from './ignoreError';

export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in the order of the calls. */
export function createSerialQueue(): SerialQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    // The caller receives the rejection through `result`; later tasks must still run.
    previousTask = result.catch(ignoreError);
    return result;
  };
}
