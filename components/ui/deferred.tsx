import { type ReactNode, useDeferredValue } from 'react';

/**
 * Wraps the lower part of a screen, which then mounts after the top has been drawn and without blocking touches.
 * Whatever follows it must be deferred too, or it would be pushed down.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
