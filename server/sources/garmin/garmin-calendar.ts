import { z } from 'zod';

import type { StepRole } from '@/domain/plan/workout';
import type { ExportedStep } from '@/server/workout-files/exported-workout';

import type { CalendarEntry, CalendarWorkout, SourceCalendar } from '../calendar/source-calendar';
import { unlessForbidden } from '../wire/source-errors';
import { expectSuccess, isGone, readReply, type SourceApi, withQuery } from '../wire/source-http';
import { orNull, readableItems, sourceId } from '../wire/source-json';
import type { GarminSettings } from './garmin-settings';

const PROVIDER = 'Pacewright';
/** A workout has no field for an id of ours, so the mark ends its description, which holds 1,024 characters. */
const MARK = /\[Pacewright (\w+)\]$/;
const MAX_NOTE_CHARS = 950;
const INTENSITY: Record<StepRole, string> = {
  warm_up: 'WARMUP',
  effort: 'ACTIVE',
  steady: 'ACTIVE',
  recovery: 'RECOVERY',
  cool_down: 'COOLDOWN',
};
const TARGET_TYPES = { power: 'POWER', hr: 'HEART_RATE' };

const schedulesReply = readableItems(z.object({ scheduleId: sourceId, workoutId: sourceId }));

/** Steps are numbered through the whole workout, each repeat before its own steps. */
function garminSteps(blocks: CalendarWorkout['blocks']): object[] {
  let count = 0;
  const garminStep = ({ role, label, advice, sec, target }: ExportedStep): object => ({
    type: 'WorkoutStep',
    stepOrder: ++count,
    intensity: INTENSITY[role],
    description: advice ? `${label}. ${advice}` : label,
    durationType: 'TIME',
    durationValue: sec,
    targetType: target ? TARGET_TYPES[target.basis] : 'OPEN',
    targetValueLow: target?.low,
    targetValueHigh: target?.high,
  });
  return blocks.flatMap(({ times, steps }) =>
    times === 1
      ? steps.map(garminStep)
      : {
          type: 'WorkoutRepeatStep',
          stepOrder: ++count,
          repeatType: 'REPEAT_UNTIL_STEPS_CMPLT',
          repeatValue: times,
          steps: steps.map(garminStep),
        },
  );
}

function workoutBody({ mark, title, note, blocks }: CalendarWorkout): object {
  return {
    workoutName: title,
    description: `${note.slice(0, MAX_NOTE_CHARS)}\n\n[${PROVIDER} ${mark}]`,
    sport: 'CYCLING',
    workoutProvider: PROVIDER,
    workoutSourceId: PROVIDER,
    isSessionTransitionEnabled: false,
    segments: [{ segmentOrder: 1, sport: 'CYCLING', steps: garminSteps(blocks) }],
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
