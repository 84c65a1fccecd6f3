import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { DevTools } from './dev-tools';
import { issueReceipt } from './store-stand-in';

export function registerDevRoutes(api: FastifyInstance, dev: DevTools): void {
  const { clock } = dev.ctx;
  const clockBody = z.object({ now: z.iso.datetime({ offset: true }) });
  api
    .withTypeProvider<ZodTypeProvider>()
    .put('/dev/clock', { schema: { body: clockBody } }, async ({ body }) => {
      await dev.moveClock(new Date(body.now));
      return { now: clock.now() };
    });
  api.get('/dev/pushes', async () => ({ pushes: dev.pushGateway.pushes }));
  api.get('/dev/mails', async () => ({ mails: dev.mail.mails }));
  api.post('/dev/receipts', async () => ({ receipt: issueReceipt(clock.now()) }));
}
