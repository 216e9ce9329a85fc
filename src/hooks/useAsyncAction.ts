import { useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the action. A call made while it is running, such as a double tap, is ignored. */
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  /** The rejection of the last run, or `null`. `describeError` turns it into text. */
  error: unknown;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function run(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    void action(...actionArguments)
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning, error };
}
