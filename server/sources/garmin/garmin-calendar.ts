import { z } from 'zod';

import type {
  CalendarEntry,
  CalendarStep,
  CalendarWorkout,
  SourceCalendar,
} from '../calendar/source-calendar';
import { unlessForbidden } from '../wire/source-errors';
import { expectSuccess, isGone, readReply, type SourceApi, withQuery } from '../wire/source-http';
import { orNull, readableItems, sourceId } from '../wire/source-json';
import type { GarminSettings } from './garmin-settings';

const PROVIDER = 'Pacewright';
/** A workout has no field for an id of ours, so the mark ends its description, which holds 1,024 characters. */
const MARK = /\[Pacewright (\w+)\]$/;
const MAX_NOTE_CHARS = 950;
const INTENSITY: Record<CalendarStep['role'], string> = {
  warm_up: 'WARMUP',
  effort: 'ACTIVE',
  steady: 'ACTIVE',
  recovery: 'RECOVERY',
  cool_down: 'COOLDOWN',
};

const schedulesReply = readableItems(z.object({ scheduleId: sourceId, workoutId: sourceId }));

function workoutBody({ mark, title, note, steps }: CalendarWorkout): object {
  const garminSteps = steps.map((step, index) => ({
    type: 'WorkoutStep',
    stepOrder: index + 1,
    intensity: INTENSITY[step.role],
    description: step.label,
    durationType: 'TIME',
    durationValue: step.sec,
    targetType: step.basis === 'power' ? 'POWER' : 'HEART_RATE',
    targetValueLow: step.low,
    targetValueHigh: step.high,
  }));
  return {
    workoutName: title,
    description: `${note.slice(0, MAX_NOTE_CHARS)}\n\n[${PROVIDER} ${mark}]`,
    sport: 'CYCLING',
    workoutProvider: PROVIDER,
    workoutSourceId: PROVIDER,
    isSessionTransitionEnabled: false,
    segments: [{ segmentOrder: 1, sport: 'CYCLING', steps: garminSteps }],
  };
}

export function garminCalendar({ apiUrl }: GarminSettings): SourceCalendar {
  const scheduleUrl = `${apiUrl}/training-api/schedule`;
  const workoutUrl = `${apiUrl}/training-api/workout/v2`;

  async function markOf(api: SourceApi, workoutId: string): Promise<string | undefined> {
    const reply = await unlessForbidden(api({ url: `${workoutUrl}/${workoutId}` }));
    if (!reply || isGone(reply)) return undefined;
    return readReply(reply, z.object({ description: orNull(z.string()) })).description?.match(MARK)?.[1];
  }

  return {
    maxSteps: 100,

    async list(api, startDate, endDate) {
      const reply = await api({ url: withQuery(scheduleUrl, { startDate, endDate }) });
      const entries: CalendarEntry[] = [];
      for (const { scheduleId, workoutId } of readReply(reply, schedulesReply)) {
        const mark = await markOf(api, workoutId);
        if (mark)
          entries.push({ mark, urls: [`${scheduleUrl}/${scheduleId}`, `${workoutUrl}/${workoutId}`] });
      }
      return entries;
    },

    async add(api, workout) {
      const created = await api({
        method: 'POST',
        url: `${apiUrl}/workoutportal/workout/v2`,
        json: workoutBody(workout),
      });
      const workoutId = BigInt(readReply(created, z.object({ workoutId: sourceId })).workoutId);
      expectSuccess(
        await api({ method: 'POST', url: `${scheduleUrl}/`, json: { workoutId, date: workout.date } }),
      );
    },
  };
}
