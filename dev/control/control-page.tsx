import formBody from '@fastify/formbody';
import { addHours } from 'date-fns/addHours';
import { desc, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { profiles } from '@/server/db/schema/riders';
import { users } from '@/server/db/schema/users';

import type { DevTools } from '../dev-tools';
import { MODEL_BEHAVIOURS } from '../model/model-stand-in';
import { sendPage } from '../page';
import { ControlPanels } from './control-panels';
import { actAsRider, riderActionSchema } from './rider-actions';

const RIDERS_SHOWN = 50;

const actionSchema = z.discriminatedUnion('action', [
  riderActionSchema,
  z.object({ action: z.literal('clock'), hours: z.coerce.number().min(-1e5).max(1e5).optional() }),
  z.object({ action: z.literal('model'), behaviour: z.enum(MODEL_BEHAVIOURS) }),
]);

/** What the page remembers from one load to the next. */
const viewSchema = z.object({ email: z.string(), provider: z.string(), message: z.string() }).partial();

async function act(dev: DevTools, asked: z.output<typeof actionSchema>): Promise<string> {
  switch (asked.action) {
    case 'clock':
      await dev.moveClock(
        asked.hours === undefined ? new Date() : addHours(dev.ctx.clock.now(), asked.hours),
      );
      return 'Moved the clock.';
    case 'model':
      dev.model.setBehaviour(asked.behaviour);
      return `The stand-in model's behaviour is now “${asked.behaviour}”.`;
    default:
      return actAsRider(dev, asked);
  }
}

async function newestEmails({ ctx }: DevTools): Promise<string[]> {
  const riders = await ctx.db
    .select({ email: users.email })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .orderBy(desc(users.createdAt))
    .limit(RIDERS_SHOWN);
  return riders.map(({ email }) => email);
}

export function registerControlPage(api: FastifyInstance, dev: DevTools): void {
  // A plugin of its own, so that the product's routes still refuse forms.
  api.register(async (plugin) => {
    const control = plugin.withTypeProvider<ZodTypeProvider>();
    await control.register(formBody);

    control.post('/dev/actions', { schema: { body: actionSchema } }, async ({ body }) => ({
      message: await act(dev, body),
    }));

    control.get('/dev', { schema: { querystring: viewSchema } }, async ({ query }, reply) =>
      sendPage(
        reply,
        'Pacewright dev controls',
        <ControlPanels dev={dev} emails={await newestEmails(dev)} {...query} />,
      ),
    );

    // A button's address holds its action, and the form the rider.
    control.post(
      '/dev',
      { schema: { querystring: z.looseObject({}), body: viewSchema } },
      async ({ query, body }, reply) => {
        const message = await actionSchema
          .parseAsync({ ...query, ...body })
          .then((asked) => act(dev, asked))
          .catch((error: Error) => error.message);
        return reply.redirect(`/dev?${new URLSearchParams({ ...body, message })}`, 303);
      },
    );
  });
}
