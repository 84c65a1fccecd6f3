import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { newId } from '../athletes';
import type { WithFields } from '../site';
import { callerOf } from '../tokens';

const stepSchema = z.looseObject({
  type: z.literal('WorkoutStep'),
  stepOrder: z.int().min(1),
  intensity: z.enum(['WARMUP', 'ACTIVE', 'RECOVERY', 'REST', 'COOLDOWN']),
  description: z.string().max(512),
  durationType: z.literal('TIME'),
  durationValue: z.number(),
  targetType: z.enum(['POWER', 'HEART_RATE', 'OPEN']),
});
const repeatSchema = z.object({
  type: z.literal('WorkoutRepeatStep'),
  stepOrder: z.int().min(1),
  repeatType: z.literal('REPEAT_UNTIL_STEPS_CMPLT'),
  repeatValue: z.int().min(1),
  steps: z.array(stepSchema).min(1),
});
const stepsSchema = z
  .array(z.union([stepSchema, repeatSchema]))
  .min(1)
  .refine((steps) => {
    const all = steps.flatMap((step) => [step, ...(step.type === 'WorkoutRepeatStep' ? step.steps : [])]);
    return all.length <= 100 && all.every(({ stepOrder }, index) => stepOrder === index + 1);
  });
const workoutSchema = z.looseObject({
  workoutName: z.string(),
  description: z.string().max(1024),
  sport: z.literal('CYCLING'),
  workoutProvider: z.string().max(20),
  workoutSourceId: z.string().max(20),
  segments: z.array(z.looseObject({ steps: stepsSchema })).length(1),
});

export function registerGarminTraining(api: FastifyInstance): void {
  api.post('/workoutportal/workout/v2', async (request, reply) => {
    const workout = workoutSchema.safeParse(request.body).data;
    if (!workout) return reply.code(400).send({ errorMessage: 'Invalid workout' });
    const id = newId();
    callerOf(request).library.set(id, workout);
    return { ...workout, workoutId: BigInt(id), ownerId: 1 };
  });
  api.get<WithFields>('/training-api/workout/v2/:id', async (request, reply) => {
    return callerOf(request).library.get(request.params.id) ?? reply.code(404).send();
  });
  api.delete<WithFields>('/training-api/workout/v2/:id', async (request, reply) => {
    return reply.code(callerOf(request).library.delete(request.params.id) ? 204 : 404).send();
  });

  api.post<WithFields>('/training-api/schedule/', async (request, reply) => {
    const { workoutId, date } = request.body;
    const { library, calendar } = callerOf(request);
    if (!library.has(workoutId)) return reply.code(400).send({ errorMessage: 'Unknown workout' });
    const id = newId();
    calendar.push({ id, date, libraryId: workoutId });
    // Integrations have seen each of these three replies.
    const answer = [`{"scheduleId":${id}}`, id, undefined][calendar.length % 3];
    return reply.code(answer ? 200 : 204).send(answer);
  });
  api.get<WithFields>('/training-api/schedule', async (request) => {
    const { startDate, endDate } = request.query;
    const items = callerOf(request).calendar.filter(({ date }) => date >= startDate && date <= endDate);
    return items.map(({ id, libraryId, date }) => ({
      scheduleId: BigInt(id),
      workoutId: BigInt(libraryId),
      date,
    }));
  });
  api.delete<WithFields>('/training-api/schedule/:id', async (request, reply) => {
    const athlete = callerOf(request);
    athlete.calendar = athlete.calendar.filter(({ id }) => id !== request.params.id);
    return reply.code(204).send();
  });
}
