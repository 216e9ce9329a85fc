import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a second render, so that its parent's first frame does not wait for them. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isParentMounted = useDeferredValue(true, false);
  return isParentMounted && children;
}
