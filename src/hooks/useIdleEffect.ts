import { useEffect, useEffectEvent } from 'react';

/** Runs `task` once after mount, when the JavaScript thread has no rendering or input to handle. */
export function useIdleEffect(task: () => unknown): void {
  const runTask = useEffectEvent(task);
  useEffect(() => {
    const handle = requestIdleCallback(() => runTask());
    return () => cancelIdleCallback(handle);
  }, []);
}
