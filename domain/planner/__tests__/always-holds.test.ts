// Random lives: rides, edits, time off, undoing, new coaches and midnights, with every promise checked after each.
import { isEqual, pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { datesThrough, plusDays } from '@/domain/calendar';
import { inForce } from '@/domain/plan/changes';
import { isHard } from '@/domain/plan/intensity';
import { findViolations } from '@/domain/plan/safety';
import { FOCUSES, PERSONA_IDS, timeOffOn, trainingDayOn } from '@/domain/rider';
import { libraryWorkouts } from '@/domain/workouts/library';
import { aPlanRider, type PlanRider } from '@/test/builders/plan-rider';
import { variedRiders } from '@/test/builders/varied-riders';

import { add, move, resize, skip, swap } from '../actions';
import { takeIn } from '../causes';
import { layFacts, project, setSession } from '../days';
import type { PlanState } from '../state';
import { timeOffOf } from '../time-off';

const CHOICES = ['add', 'skip', 'move', 'swap', 'resize'] as const;
const FACTS = [...CHOICES, 'day', 'group ride', 'away', 'ill'] as const;
const HAPPENINGS = [
  'ride',
  'ride',
  'ride badly',
  'ride freely',
  'midnight',
  'midnight',
  'train',
  'train',
  'undo',
  'recoach',
] as const;

const happening = fc.noBias(
  fc.record({
    kind: fc.constantFrom(...FACTS, ...HAPPENINGS),
    which: fc.nat(6),
    days: fc.nat(10),
    minutes: fc.constantFrom(0, 30, 45, 60, 90, 150, 240),
  }),
);

function happen(rider: PlanRider, { kind, which, days, minutes }): string | void {
  const { today, plan, level, outlook, thresholds } = rider.state;
  const moment = { today, plan };
  const workout = rider.coming()[which];
  const date = plusDays(today, days);
  const length = minutes || 40;
  const [{ recipe } = { recipe: undefined }] = libraryWorkouts(
    {
      zone: (['endurance', 'threshold', 'vo2_max'] as const)[which % 3],
      minutes: length,
      challenge: 'right',
    },
    { level, next: outlook.next, calibration: { ...thresholds, factor: 1 } },
  );
  const undoable = rider.state.changes.filter(
    ({ undoUntil, isUndone }) => !isUndone && (undoUntil ?? '') >= today,
  );
  if (!workout || date > plan.end) return rider.sleep();

  switch (kind) {
    case 'add':
      return rider.tell([add(moment, { id: rider.state.newId(), date, recipe })]);
    case 'skip':
      return rider.tell([skip(workout, moment, null, days === 0)]);
    case 'move':
      return rider.tell([move(workout, moment, date)]);
    case 'swap':
      return rider.tell([swap(workout, moment, recipe)]);
    case 'resize':
      return rider.tell([resize(workout, moment, length)]);
    case 'day':
      return rider.tell([{ kind: 'day', date, minutes, isGroupRide: false }]);
    case 'group ride':
      return rider.tell([{ kind: 'day', date, minutes: length, isGroupRide: true }]);
    case 'away':
    case 'ill':
      return rider.takeOff(kind, kind === 'ill' ? today : date, plusDays(date, which));
    case 'ride':
      return rider.plannedOn(today).forEach((each) => rider.ride(each));
    case 'ride badly':
      return rider
        .plannedOn(today)
        .forEach((each) => rider.ride(each, { score: 50, workDelivered: 0.8, tss: each.plannedTss / 2 }));
    case 'ride freely':
      return rider.rideFreely(plusDays(today, -(days % 2)), length, which > 3);
    case 'midnight':
      return rider.sleep();
    case 'train':
      return rider.train(1);
    case 'undo':
      return void (undoable.length > 0 && rider.undo(undoable[which % undoable.length].id));
    case 'recoach':
      return rider.recoach(
        days > 3 ? { personaId: PERSONA_IDS[which % 3] } : { goal: { kind: 'focus', focus: FOCUSES[days] } },
      );
  }
}

const on = ({ workouts }: PlanState, date: string) => workouts.filter((workout) => workout.date === date);
const coachs = (state: PlanState) =>
  state.workouts.filter(
    ({ status, original, family }) => status === 'planned' && !original && family !== 'group_ride',
  );

function prescriptions(state: PlanState, from: string, days: number) {
  return datesThrough(from, plusDays(from, days - 1)).flatMap((date) =>
    on(state, date).map((workout) => pick(workout, ['id', 'date', 'title', 'plannedSec', 'plannedTss'])),
  );
}

function choicesStand(state: PlanState) {
  const { changes, workouts, today } = state;
  for (const change of inForce(changes, ...CHOICES).filter(({ isSuperseded }) => !isSuperseded)) {
    const { cause } = change;
    const workout = workouts.find(({ id }) => id === cause.original.id);
    if (!workout && change.lastDay < today) continue;
    const isLast = workout.choices.at(-1).changeId === change.id;
    if (cause.kind === 'skip') expect(workout.status).toBe('skipped');
    if (cause.kind === 'move') expect(workout.date).toBe(cause.to);
    if (cause.kind === 'resize') expect(workout.plannedSec).toBe(cause.minutes * 60);
    if (cause.kind === 'swap' && isLast) expect(workout.recipe).toEqual(cause.recipe);
    if (cause.kind === 'add' && isLast) expect(workout.recipe).toEqual(cause.original.recipe);
    if (cause.original.purpose)
      expect(coachs(state).filter(({ date }) => date === cause.original.date)).toEqual([]);
  }
  // Only time off, a day off or a group ride can hide a choice.
  for (const { cause } of inForce(changes, 'add').filter((change) => change.cause.date >= today)) {
    const isHidden = workouts.every(({ id }) => id !== cause.original.id);
    if (isHidden) expect(inForce(changes, 'time_off', 'day')).not.toEqual([]);
  }
}

function groupRidesStand(state: PlanState) {
  const { today, availability, changes, events, plan } = state;
  for (const date of datesThrough(today, plusDays(today, 13)).filter((each) => each <= plan.end)) {
    const day =
      inForce(changes, 'day').findLast(({ cause }) => cause.date === date)?.cause ??
      trainingDayOn(availability, date);
    const isTaken =
      timeOffOn(timeOffOf(changes), date) ||
      events.some((event) => event.date === date) ||
      on(state, date).some(({ status }) => status === 'done') ||
      inForce(changes, ...CHOICES).some(({ cause }) => cause.original.date === date);
    if (day?.isGroupRide && !isTaken)
      expect(on(state, date)).toContainEqual(
        expect.objectContaining({ family: 'group_ride', plannedSec: day.minutes * 60 }),
      );
  }
}

/** Whatever rule is still broken, no workout of the coach's after today has a part in it. */
function coachGivesWay(state: PlanState) {
  const planning = layFacts(takeIn(state, []));
  const { days, todayIndex, limits } = planning;
  for (const { date, recipe } of coachs(state))
    setSession(
      planning,
      days.find((day) => day.date === date),
      recipe,
    );
  project(days, [todayIndex, days.length]);
  const blamed = findViolations(days, [todayIndex, days.length], limits).flatMap(({ rule, from, to }) =>
    coachs(state)
      .filter(({ date }) => date > state.today && from <= date && date <= to)
      .filter((workout) => !['dose', 'w_prime'].includes(rule) || on(state, workout.date).length === 1)
      .filter((workout) => !/hard|back_to_back/.test(rule) || isHard(workout))
      .map(({ id }) => `${id} breaks ${rule} by ${to}`),
  );
  expect(blamed).toEqual([]);
}

function logIsTrue(before: PlanState, state: PlanState) {
  const added = state.changes.filter(({ id }) => before.changes.every((old) => old.id !== id));
  const line = (each: PlanState, date: string) =>
    on(each, date)
      .flatMap(({ title, plannedSec, isSkipped }) => (isSkipped ? [] : `${title} ${plannedSec}`))
      .sort();
  const differing = datesThrough(state.today, plusDays(before.today, 13)).filter(
    (date) => !isEqual(line(before, date), line(state, date)),
  );
  const named = added.flatMap(({ effects }) => effects.map(({ date }) => date));
  expect(named).toEqual(expect.arrayContaining(differing));
  const causes = Math.max(1, state.rides.length - before.rides.length);
  expect(
    added.filter(({ effects, isSuperseded }) => effects.length > 0 && !isSuperseded).length,
  ).toBeLessThanOrEqual(causes);
}

function shownEffectsHold(state: PlanState) {
  for (const { date, after, isOutdated } of state.changes.flatMap(({ effects }) => effects)) {
    if (isOutdated || date < state.today) continue;
    for (const { title, status } of on(state, date))
      if (status !== 'skipped') expect(after.title).toContain(title);
  }
}

function pastIsFixed(before: PlanState, state: PlanState) {
  const past = ({ workouts }: PlanState) =>
    workouts
      .filter(({ date, original }) => date < before.today && !original)
      .map((workout) => pick(workout, ['id', 'title', 'calibration', 'plannedTss', 'note', 'personaId']));
  expect(past(state)).toEqual(
    expect.arrayContaining(
      past(before).filter(
        ({ id }) =>
          state.workouts.some((each) => each.id === id) ||
          !before.workouts.find((each) => each.id === id).makeUpFor,
      ),
    ),
  );
}

function live(rider: PlanRider, each) {
  const before = rider.state;
  const changeId = happen(rider, each);
  const { state } = rider;

  choicesStand(state);
  groupRidesStand(state);
  coachGivesWay(state);
  shownEffectsHold(state);
  pastIsFixed(before, state);
  if (each.kind !== 'undo') logIsTrue(before, state);

  const added = state.changes.slice(before.changes.length).map(({ cause }) => cause.kind);
  const isAsPlanned =
    ['ride', 'train'].includes(each.kind) && !before.ridden.has(before.today) && before.workouts.length > 20;
  if (isAsPlanned && !added.includes('restart') && !added.includes('missed'))
    expect(prescriptions(state, plusDays(before.today, 1), 7), 'riding as planned').toEqual(
      prescriptions(before, plusDays(before.today, 1), 7),
    );
  if (each.kind === 'ride freely' && !on(before, before.today).some(({ makeUpFor }) => makeUpFor))
    expect(prescriptions(state, state.today, 1), 'a day that has begun').toEqual(
      prescriptions(before, state.today, 1),
    );

  rider.tell([]);
  expect(prescriptions(rider.state, state.today, 150), 'replanning twice').toEqual(
    prescriptions(state, state.today, 150),
  );
  expect(rider.state.changes).toEqual(state.changes);

  if (changeId) {
    rider.undo(changeId);
    expect(prescriptions(rider.state, state.today, 150), 'undoing').toEqual(
      prescriptions(before, state.today, 150),
    );
    expect(rider.state.workouts.map(({ note }) => note)).toEqual(before.workouts.map(({ note }) => note));
    expect(rider.news().map(({ id }) => id)).not.toContain(changeId);
  }
  rider.state = state;
}

test('the calendar keeps its promises through any sequence of happenings', () => {
  const shortPlans = variedRiders.filter((setup) =>
    (setup.events ?? []).every(({ date }) => date < '2027-08-01'),
  );
  fc.assert(
    fc.property(
      shortPlans,
      fc.array(happening, { minLength: 25, maxLength: 25 }),
      fc.context(),
      (setup, happenings, context) => {
        const rider = aPlanRider(setup);
        for (const each of happenings) {
          context.log(`${rider.state.today} ${JSON.stringify(each)}`);
          live(rider, each);
        }
      },
    ),
    { numRuns: Number(process.env.PROPERTY_RUNS ?? 20), endOnFailure: true },
  );
});
