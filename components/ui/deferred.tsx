import { type ReactNode, useDeferredValue } from 'react';

/** Wraps the lower part of a screen, which then mounts after the top has been drawn and without blocking touches. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
