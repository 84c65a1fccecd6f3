import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { newId } from '../athletes';
import type { WithFields } from '../site';
import { callerOf } from '../tokens';

const intervalSchema = z.looseObject({
  exit_trigger_type: z.literal('time'),
  exit_trigger_value: z.number(),
  intensity_type: z.enum(['wu', 'active', 'tempo', 'lt', 'ftp', 'map', 'ac', 'nm', 'recover', 'rest', 'cd']),
  targets: z
    .array(
      z.object({ type: z.enum(['ftp', 'watts', 'hr', 'rpm', 'rpe']), low: z.number(), high: z.number() }),
    )
    .min(1),
});
const repeatSchema = z.object({
  exit_trigger_type: z.literal('repeat'),
  exit_trigger_value: z.int().min(1),
  intervals: z.array(intervalSchema).min(1),
});
const planSchema = z.object({
  header: z.looseObject({ name: z.string(), version: z.literal('1.0.0'), description: z.string().min(1) }),
  intervals: z.array(z.union([intervalSchema, repeatSchema])).min(1),
});

export function registerWahooPlans(api: FastifyInstance): void {
  api.get<WithFields>('/plans', async (request) => {
    const plans = [...callerOf(request).library].filter(
      ([, plan]) => plan.externalId === request.query.external_id,
    );
    return plans.map(([id]) => ({ id: BigInt(id), deleted: false }));
  });

  api.post<WithFields>('/plans', async (request, reply) => {
    const { 'plan[file]': file, 'plan[external_id]': externalId } = request.body;
    const text = Buffer.from(file.replace('data:application/json;base64,', ''), 'base64').toString();
    const plan = planSchema.safeParse(JSON.parse(text)).data;
    if (!plan || !externalId) return reply.code(422).send({ error: 'Invalid plan file' });
    const id = newId();
    callerOf(request).library.set(id, { ...plan, externalId });
    return reply.code(201).send({ id: BigInt(id), deleted: false });
  });

  api.delete<WithFields>('/plans/:id', async (request, reply) => {
    return reply.code(callerOf(request).library.delete(request.params.id) ? 204 : 404).send();
  });
}
