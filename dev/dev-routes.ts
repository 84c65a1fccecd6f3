import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { idField } from '@/contract/fields';

import { registerControlPage } from './control/control-page';
import type { DevTools } from './dev-tools';
import { issueReceipt } from './store-stand-in';
import { keepToThisMachine } from './this-machine';

function registerControls(api: FastifyInstance, dev: DevTools): void {
  const { clock, settings } = dev.ctx;
  keepToThisMachine(api, settings.WEB_ORIGINS);
  registerControlPage(api, dev);

  const clockBody = z.object({ now: z.iso.datetime({ offset: true }) });
  api
    .withTypeProvider<ZodTypeProvider>()
    .put('/dev/clock', { schema: { body: clockBody } }, async ({ body }) => {
      await dev.moveClock(new Date(body.now));
      return { now: clock.now() };
    });
  api.get('/dev/pushes', async () => ({ pushes: dev.pushGateway.pushes }));
  api.get('/dev/mails', async () => ({ mails: dev.mail.mails }));
}

/** What the app's own stand-ins call, also from a phone. They tell nothing about any other device or rider. */
function registerDeviceStandIns(api: FastifyInstance, { ctx, pushGateway }: DevTools): void {
  api
    .withTypeProvider<ZodTypeProvider>()
    .get(
      '/stand-ins/pushes/:token',
      { schema: { params: z.object({ token: z.string() }) } },
      async ({ params }) => ({
        pushes: pushGateway.pushes.filter(({ token }) => token === params.token),
      }),
    )
    .post('/stand-ins/receipts', { schema: { body: z.object({ riderId: idField }) } }, async ({ body }) => ({
      receipt: issueReceipt(ctx.clock.now(), body.riderId),
    }));
}

export function registerDevRoutes(api: FastifyInstance, dev: DevTools): void {
  api.register(async (controls) => registerControls(controls, dev));
  registerDeviceStandIns(api, dev);
}
