import type { ServerContext } from '@/server/context';

import type { MailCatcher } from './mail-catcher';

/** What the dev routes, the control page and the demo rider work with. */
export interface DevTools {
  ctx: ServerContext;
  mail: MailCatcher;
  pushGateway: { pushes: { token: string; title: string; body: string; data: unknown }[] };
  /** Sets the clock of the API and the worker, and resolves once the midnight work due by then is done. */
  moveClock(now: Date): Promise<void>;
}
