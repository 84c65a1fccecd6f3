import { delay } from 'es-toolkit';
import { create } from 'zustand';

import { hasCode, messageOf } from '@/lib/backend/api-error';
import { uploadFiles } from '@/lib/backend/upload';
import { useActionQueue } from '@/lib/offline/action-queue';
import { useSession } from '@/lib/session/session';

import { forUpload } from './for-upload';
import { forgetRide, keepRide, type KeptRide, keptRide, useKeptRideStore } from './kept-rides';
import { type RideFile, rideFileOf } from './ride-file';

const ACTIONS_WAIT = { stepMs: 250, mostMs: 20_000 };

export interface SentRide {
  kept: KeptRide;
  /** The server's id for it. */
  rideId: string;
  file: RideFile;
}

/** What has arrived since the launch, by the device's id for it. */
export const useSentRides = create<Partial<Record<string, SentRide>>>(() => ({}));

export function isDue({ isFinished, refusal }: KeptRide): boolean {
  return isFinished && refusal === null;
}

/** A swap made offline has to arrive first, or the ride would be scored against the workout that it replaced. */
async function letActionsGoFirst(riderId: string): Promise<void> {
  const isQueued = (): boolean =>
    useActionQueue.getState().actions.some((action) => action.riderId === riderId);
  for (let ms = 0; isQueued() && ms < ACTIONS_WAIT.mostMs; ms += ACTIONS_WAIT.stepMs)
    await delay(ACTIONS_WAIT.stepMs);
}

async function send(kept: KeptRide, refresh: () => Promise<void>): Promise<void> {
  const { id, riderId, workout } = kept;
  await letActionsGoFirst(riderId);
  const file = await rideFileOf(kept);
  if (useSession.getState().riderId !== riderId) return;
  if (!file) return forgetRide(id);

  const { feel } = keptRide(id) ?? kept;
  const query = { workoutId: workout.id, name: workout.title, feel: feel ?? undefined };
  const reply = await uploadFiles('saveRide', { query }, [forUpload(file)]);
  // A rating given meanwhile goes with the next try.
  if ((keptRide(id) ?? kept).feel !== feel) return;
  useSentRides.setState({ [id]: { kept, rideId: reply.id, file } });
  // Until the screens have heard of it, they would offer the workout again.
  await refresh();
  await forgetRide(id);
}

function nextRide(riderId: string): KeptRide | undefined {
  if (useSession.getState().riderId !== riderId) return undefined;
  return useKeptRideStore.getState().rides.find((ride) => ride.riderId === riderId && isDue(ride));
}

/** Sends a rider's finished rides, and rejects at the first that has to be tried again. A refused one is kept. */
export async function sendRides(riderId: string, refresh: () => Promise<void>): Promise<void> {
  for (let ride = nextRide(riderId); ride; ride = nextRide(riderId)) {
    try {
      await send(ride, refresh);
    } catch (error) {
      if (!hasCode(error, 'invalid_input', 'too_large', 'no_longer_applies')) throw error;
      await keepRide({ ...ride, refusal: messageOf(error) });
    }
  }
}
