import fc from 'fast-check';

import type { PlanBrief } from '@/domain/plan/coach';
import { EVENT_TYPES, FOCUSES, type Goal, LEVELS, PERSONA_IDS, RANGES } from '@/domain/rider';

import { buildBrief, eventOnDay, seasonDay } from './plan-brief';

const WEEKDAY_MINUTES = [30, 40, 45, 45, 50, 60, 60, 60, 75, 75, 90, 90, 120, 150];
const WEEKEND_MINUTES = [30, 45, 60, 75, 90, 100, 120, 120, 150, 180, 180, 210, 240, 300, 360, 480];

const availability = fc
  .record({
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
    days: fc.integer({ min: 1, max: 7 }),
  })
  .chain(({ order, days }) =>
    fc.tuple(
      ...order.slice(0, days).map((weekday) =>
        fc.record({
          weekday: fc.constant(weekday),
          minutes: fc.constantFrom(...(weekday % 6 === 0 ? WEEKEND_MINUTES : WEEKDAY_MINUTES)),
          isGroupRide: fc.integer({ min: 1, max: 40 }).map((roll) => roll === 40),
        }),
      ),
    ),
  );

const calibration = fc.record({
  ftpW: fc.option(fc.integer({ min: 100, max: 400 }), { freq: 3 }),
  thresholdHr: fc.integer({ min: 145, max: 175 }),
  maxHr: fc.option(fc.integer({ min: 178, max: 200 }), { freq: 2 }),
  factor: fc.constant(1),
});

function goalFrom(startDay: number): fc.Arbitrary<Goal> {
  return fc.oneof(
    fc.constantFrom(...FOCUSES).map((focus): Goal => ({ kind: 'focus', focus })),
    fc
      .tuple(fc.integer(RANGES.eventDaysAhead), fc.constantFrom(...EVENT_TYPES))
      .map(([daysAhead, eventType]) => eventOnDay(startDay + daysAhead, eventType)),
  );
}

/** Ridden fitness as a % of the estimate, and fatigue as a % of that fitness. Null is a rider with no history. */
const history = fc.option(
  fc.record({ ctlPct: fc.integer({ min: 30, max: 160 }), atlPct: fc.integer({ min: 70, max: 125 }) }),
  { freq: 2 },
);

/** New plans for riders of every level, persona and goal, starting on any weekday. */
export const variedBriefs: fc.Arbitrary<PlanBrief> = fc.noBias(
  fc
    .integer({ min: 0, max: 6 })
    .chain((startDay) =>
      fc.record({
        start: fc.constant(seasonDay(startDay)),
        goal: goalFrom(startDay),
        level: fc.constantFrom(...LEVELS),
        personaId: fc.constantFrom(...PERSONA_IDS),
        availability,
        calibration,
        history,
      }),
    )
    .map(({ history: ridden, ...rider }) => {
      const brief = buildBrief(rider);
      if (!ridden) return brief;
      const ctl = (brief.fitness.ctl * ridden.ctlPct) / 100;
      return { ...brief, fitness: { ctl, atl: (ctl * ridden.atlPct) / 100 } };
    }),
);
