import { z } from 'zod';

import { daysBetween } from '@/domain/calendar';
import type { StepRole } from '@/domain/plan/workout';
import type { ExportedStep } from '@/server/workout-files/exported-workout';

import type { CalendarWorkout, SourceCalendar } from '../calendar/source-calendar';
import { expectSuccess, readReply, type SourceApi, withQuery } from '../wire/source-http';
import { orNull, sourceId } from '../wire/source-json';
import type { WahooSettings } from './wahoo-settings';
import { listWorkouts } from './wahoo-workouts';

const TOKEN_PREFIX = 'pacewright-';
const BIKING = 0;
const OUTDOOR = 1;
const DAY_CODE_ZERO = '2020-01-01';
const INTENSITY: Record<StepRole, string> = {
  warm_up: 'wu',
  effort: 'active',
  steady: 'active',
  recovery: 'recover',
  cool_down: 'cd',
};

const planSchema = z.object({ id: sourceId, deleted: orNull(z.boolean()) });

/** Wahoo refuses an interval without a target, so one that the rider paces gets its effort out of 10. */
function wahooInterval({ label, sec, role, target, outOfTen }: ExportedStep): object {
  return {
    name: label,
    exit_trigger_type: 'time',
    exit_trigger_value: sec,
    intensity_type: INTENSITY[role],
    targets: [
      target
        ? { type: target.basis === 'power' ? 'watts' : 'hr', low: target.low, high: target.high }
        : { type: 'rpe', low: outOfTen, high: outOfTen },
    ],
  };
}

function planFile({ title, note, blocks }: CalendarWorkout): string {
  const header = {
    name: title,
    version: '1.0.0',
    description: note || title,
    workout_type_family: BIKING,
    workout_type_location: OUTDOOR,
  };
  // A repeat's value leaves out the first time through.
  const intervals = blocks.flatMap(({ times, steps }) =>
    times === 1
      ? steps.map(wahooInterval)
      : { exit_trigger_type: 'repeat', exit_trigger_value: times - 1, intervals: steps.map(wahooInterval) },
  );
  return `data:application/json;base64,${Buffer.from(JSON.stringify({ header, intervals })).toString('base64')}`;
}

export function wahooCalendar({ apiUrl }: WahooSettings): SourceCalendar {
  /** A sync that was cut short may have uploaded the plan already, and its external id must be unique. */
  async function uploadPlan(api: SourceApi, workout: CalendarWorkout, now: Date): Promise<string> {
    const externalId = TOKEN_PREFIX + workout.mark;
    const found = await api({ url: withQuery(`${apiUrl}/plans`, { external_id: externalId }) });
    const uploaded = readReply(found, z.array(planSchema)).find((plan) => !plan.deleted);
    if (uploaded) return uploaded.id;

    const form = {
      'plan[file]': planFile(workout),
      'plan[filename]': `${externalId}.json`,
      'plan[external_id]': externalId,
      'plan[provider_updated_at]': now.toISOString(),
    };
    return readReply(await api({ method: 'POST', url: `${apiUrl}/plans`, form }), planSchema).id;
  }

  return {
    maxSteps: Infinity,

    async list(api, from) {
      const workouts = await listWorkouts(api, apiUrl, new Date(from));
      // Once ridden, our workout is the rider's ride, and must never be removed.
      return workouts.flatMap(({ id, plan_id, workout_token, workout_summary }) => {
        if (workout_summary || !workout_token?.startsWith(TOKEN_PREFIX)) return [];
        const planUrls = plan_id ? [`${apiUrl}/plans/${plan_id}`] : [];
        return {
          mark: workout_token.slice(TOKEN_PREFIX.length),
          urls: [`${apiUrl}/workouts/${id}`, ...planUrls],
        };
      });
    },

    async add(api, workout, now) {
      const form = {
        'workout[name]': workout.title,
        'workout[workout_token]': TOKEN_PREFIX + workout.mark,
        'workout[workout_type_id]': String(BIKING),
        'workout[starts]': workout.noon.toISOString(),
        'workout[day_code]': String(daysBetween(DAY_CODE_ZERO, workout.date)),
        'workout[minutes]': String(Math.round(workout.plannedSec / 60)),
        'workout[plan_id]': await uploadPlan(api, workout, now),
      };
      expectSuccess(await api({ method: 'POST', url: `${apiUrl}/workouts`, form }));
    },
  };
}
