import { range, sortBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';

import type { EventFacts } from '@/domain/events/event';
import { seasonEventOf } from '@/domain/events/season-event';
import { estimateFitness } from '@/domain/plan/estimates';
import { basisFor } from '@/domain/plan/targets';
import { FOCUSES, LEVELS, PERSONA_IDS, RANGES } from '@/domain/rider';

import { dayOf, type RiderSetup } from './plan-rider';

const WEEKDAY_MINUTES = [30, 40, 45, 45, 50, 60, 60, 60, 75, 75, 90, 90, 120, 150];
const WEEKEND_MINUTES = [30, 45, 60, 75, 90, 100, 120, 120, 150, 180, 180, 210, 240, 300, 360, 480];
const FOCUS_PLAN_DAYS = 84;

type Course = Pick<EventFacts, 'name' | 'type'> & Partial<EventFacts>;

const EVENING_RACES: Course[] = [
  { name: 'Criterium', type: 'race', raceFormat: 'criterium', minutes: 50 },
  { name: 'Time trial', type: 'race', raceFormat: 'time_trial', distanceM: 16_000, climbM: 60 },
];
const COURSES: Course[] = [
  ...EVENING_RACES,
  { name: 'Alpine fondo', type: 'gran_fondo', distanceM: 170_000, climbM: 3400 },
  { name: 'Fondo of unknown size', type: 'gran_fondo' },
  { name: 'Long sportive', type: 'sportive', distanceM: 110_000, climbM: 1200 },
  { name: 'Short sportive', type: 'sportive', distanceM: 60_000, climbM: 400 },
  { name: 'Road race', type: 'race', raceFormat: 'road', distanceM: 90_000, climbM: 900 },
  { name: 'Hill climb', type: 'race', raceFormat: 'hill_climb', distanceM: 1200, climbM: 100 },
  { name: 'Mountain climb', type: 'race', raceFormat: 'hill_climb', distanceM: 10_000, climbM: 750 },
];

const availability = fc.shuffledSubarray(range(7), { minLength: 1 }).chain((weekdays) =>
  fc.tuple(
    ...weekdays.map((weekday) =>
      fc.record({
        weekday: fc.constant(weekday),
        minutes: fc.constantFrom(...(weekday % 6 === 0 ? WEEKEND_MINUTES : WEEKDAY_MINUTES)),
        isGroupRide: fc.integer({ min: 1, max: 40 }).map((roll) => roll === 40),
      }),
    ),
  ),
);

const oneIn = <Value>(times: number, arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(null), weight: times - 1 }, arbitrary);

/** New riders of every level, persona and goal, starting on any weekday. Some have a B event, or race weekly. */
export const variedRiders: fc.Arbitrary<Partial<RiderSetup>> = fc.noBias(
  fc
    .record({
      startDay: fc.nat(6),
      level: fc.constantFrom(...LEVELS),
      personaId: fc.constantFrom(...PERSONA_IDS),
      availability,
      thresholds: fc.record({
        ftpW: fc.option(fc.integer({ min: 120, max: 400 }), { freq: 3 }),
        thresholdHr: fc.integer({ min: 145, max: 175 }),
        maxHr: fc.option(fc.integer({ min: 178, max: 200 }), { freq: 2 }),
      }),
      focus: fc.constantFrom(...FOCUSES),
      main: oneIn(2, fc.tuple(fc.constantFrom(...COURSES), fc.integer(RANGES.eventDaysAhead))),
      second: oneIn(5, fc.tuple(fc.constantFrom(...COURSES), fc.integer({ min: 10, max: 85 }))),
      weekly: oneIn(
        7,
        fc.tuple(fc.constantFrom(...EVENING_RACES), fc.nat(60), fc.integer({ min: 1, max: 12 })),
      ),
      // Ridden fitness as a % of the estimate, and fatigue as a % of that fitness.
      history: oneIn(2, fc.tuple(fc.integer({ min: 30, max: 160 }), fc.integer({ min: 70, max: 125 }))),
    })
    .map(({ startDay, focus, main, second, weekly, history, ...rider }) => {
      const planDays = main?.[1] ?? FOCUS_PLAN_DAYS;
      const dayAt = (pct: number) => Math.round((planDays * pct) / 100);
      const eventOn = (day: number, priority: EventFacts['priority'], course: Course) => {
        const blank = { raceFormat: null, distanceM: null, climbM: null, minutes: null, climbs: [] };
        const facts = { ...blank, ...course, priority, date: dayOf(startDay + day) };
        return seasonEventOf(facts, { ...rider.thresholds, level: rider.level, weightKg: 75 }, []);
      };
      const raceDays = weekly ? range(dayAt(weekly[1]), planDays, 7).slice(0, weekly[2]) : [];
      const events = [
        ...(main ? [eventOn(planDays, 'A', main[0])] : []),
        ...(second ? [eventOn(dayAt(second[1]), 'B', second[0])] : []),
        ...(weekly ? raceDays.map((day) => eventOn(day, 'C', weekly[0])) : []),
      ];
      const usual = estimateFitness(rider.level, rider.availability, basisFor(rider.thresholds));
      const ctl = (usual.ctl * (history?.[0] ?? 100)) / 100;
      return {
        ...rider,
        today: dayOf(startDay),
        goal: { kind: 'focus', focus },
        events: sortBy(
          uniqBy(events, ({ date }) => date),
          ['date'],
        ),
        ...(history && { fitness: { ctl, atl: (ctl * history[1]) / 100 } }),
      };
    }),
);
