import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import { providerField } from '@/contract/connections';
import { orBlank } from '@/contract/fields';
import { enqueue } from '@/server/jobs/job';
import { CATCH_UP, linkPayload } from '@/server/sources/job-kinds';

import type { SourceTools } from '../sources/link-athlete';
import { type LinkedRider, linkedRider } from './linked-rider';
import { rideSteadyHour, rideToday, setRecord } from './riding';

export const riderActionSchema = z.object({
  action: z.enum(['link', 'ride', 'steady', 'record', 'delete-ride', 'revoke']),
  email: z.string().trim().toLowerCase(),
  provider: orBlank(providerField).optional(),
  style: z.enum(['exact', 'trainer', 'outdoors', 'fading', 'badly']).default('trainer'),
  watts: z.int().positive().optional(),
  bpm: z.int().positive().optional(),
});
export type RiderAction = z.output<typeof riderActionSchema>;

/** Wahoo reports neither deletions nor revocations, and its next catch-up could be hours away. */
async function catchUpWithWahoo({ ctx }: SourceTools, { connection }: LinkedRider): Promise<void> {
  if (connection.provider === 'wahoo') await enqueue(ctx.db, CATCH_UP, linkPayload(connection));
}

async function deleteLatestRide(tools: SourceTools, rider: LinkedRider): Promise<string> {
  const { provider, externalAthleteId } = rider.connection;
  const ride = maxBy(tools.sources[provider].athlete(externalAthleteId).rides, ({ outing }) =>
    outing.start.getTime(),
  );
  if (!ride) return `There is no ride at ${provider}.`;
  await tools.sources[provider].deleteRide(externalAthleteId, ride.id);
  await catchUpWithWahoo(tools, rider);
  const deleted = `Deleted “${ride.outing.name}” at ${provider}.`;
  return provider === 'garmin' ? `${deleted} Garmin never reports that, so it stays in the app.` : deleted;
}

async function revoke(tools: SourceTools, rider: LinkedRider): Promise<string> {
  const { provider, externalAthleteId } = rider.connection;
  await tools.sources[provider].revoke(externalAthleteId);
  await catchUpWithWahoo(tools, rider);
  return `Revoked access at ${provider}.`;
}

const ACTIONS: Record<
  RiderAction['action'],
  (tools: SourceTools, rider: LinkedRider, asked: RiderAction) => Promise<string>
> = {
  link: async (_tools, { connection }) => `Linked to ${connection.provider}.`,
  ride: rideToday,
  steady: rideSteadyHour,
  record: setRecord,
  'delete-ride': deleteLatestRide,
  revoke,
};

/** Resolves, to a sentence on what was done, once the server has been told. Its worker follows within moments. */
export async function actAsRider(tools: SourceTools, asked: RiderAction): Promise<string> {
  const rider = await linkedRider(tools, asked.email, asked.provider ?? undefined);
  return ACTIONS[asked.action](tools, rider, asked);
}
