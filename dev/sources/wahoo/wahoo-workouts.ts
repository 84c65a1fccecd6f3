import type { FastifyInstance } from 'fastify';

import { plusDays } from '@/domain/calendar';

import { type Athlete, type CalendarItem, newId } from '../athletes';
import { newestFirst, pageOf, type Site, type WithFields } from '../site';
import type { StandInRide } from '../stand-in-ride';
import { callerOf } from '../tokens';

const WORKOUT_TYPES = { ride: 15, ebike: 64, run: 1 };
const REQUIRED_FIELDS = ['name', 'workout_token', 'workout_type_id', 'starts', 'minutes'];

interface Workout {
  id: bigint;
  name: string;
  starts: Date;
  workout_type_id: number;
  workout_token: string;
  plan_id: bigint | null;
  workout_summary: object | null;
}

export function riddenWorkout(
  { url }: Site,
  athlete: Athlete,
  { id, outing, sport = 'ride', isManual }: StandInRide,
): Workout {
  return {
    id: BigInt(id),
    name: outing.name ?? 'Cycling',
    starts: outing.start,
    workout_type_id: WORKOUT_TYPES[sport],
    workout_token: `ELEMNT:${id}`,
    plan_id: null,
    workout_summary: {
      id: BigInt(id),
      cadence_avg: '86.00',
      power_bike_np_last: null,
      file: { url: isManual ? null : `${url()}/files/${athlete.id}/${id}` },
    },
  };
}

function plannedWorkout({ id, libraryId, fields = {} }: CalendarItem): Workout {
  return {
    id: BigInt(id),
    name: fields['workout[name]'],
    starts: new Date(fields['workout[starts]']),
    workout_type_id: Number(fields['workout[workout_type_id]']),
    workout_token: fields['workout[workout_token]'],
    plan_id: BigInt(libraryId),
    workout_summary: fields['workout[workout_summary][manual]']
      ? { manual: true, file: { url: null } }
      : null,
  };
}

export function registerWahooWorkouts(api: FastifyInstance, site: Site): void {
  const workoutsOf = (athlete: Athlete): Workout[] => [
    ...athlete.rides.map((ride) => riddenWorkout(site, athlete, ride)),
    ...athlete.calendar.map(plannedWorkout),
  ];

  api.get<WithFields>('/workouts', async (request) => {
    const { page = '1', per_page = '30' } = request.query;
    const all = newestFirst(workoutsOf(callerOf(request)), ({ starts }) => starts);
    return {
      workouts: pageOf(all, request.query),
      total: all.length,
      page: Number(page),
      per_page: Number(per_page),
    };
  });
  api.get<WithFields>('/workouts/:id', async (request, reply) => {
    return (
      workoutsOf(callerOf(request)).find(({ id }) => String(id) === request.params.id) ??
      reply.code(404).send()
    );
  });

  api.post<WithFields>('/workouts', async (request, reply) => {
    const fields = request.body;
    const { library, calendar } = callerOf(request);
    const libraryId = fields['workout[plan_id]'];
    const isValid = library.has(libraryId) && REQUIRED_FIELDS.every((name) => fields[`workout[${name}]`]);
    if (!isValid) return reply.code(422).send({ error: 'Invalid parameters' });
    const item = {
      id: newId(),
      date: plusDays('2020-01-01', Number(fields['workout[day_code]'])),
      libraryId,
      fields,
    };
    calendar.push(item);
    return reply.code(201).send(plannedWorkout(item));
  });
  api.delete<WithFields>('/workouts/:id', async (request, reply) => {
    const athlete = callerOf(request);
    athlete.calendar = athlete.calendar.filter(({ id }) => id !== request.params.id);
    return reply.code(204).send();
  });
}
