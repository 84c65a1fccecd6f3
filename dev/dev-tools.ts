import type { ServerContext } from '@/server/context';

import type { StandIns } from './stand-ins';

/** What the dev routes, the control page and the demo rider work with. */
export interface DevTools extends StandIns {
  ctx: ServerContext;
  /** Sets the clock of the API and the worker, and resolves once the midnight work due by then is done. */
  moveClock(now: Date): Promise<void>;
}
