// What keeps the plan calm. The coach writes each week once, as it comes within a fortnight: that is the draft. A day
// then keeps its drafted workout for as long as its slot stays the same, and gets it back when the slot does. What the
// rider saw at their last ride or midnight is kept too, and comes first, so that riding as planned changes nothing.
// Facts touch neither, which is why taking one back restores the calendar exactly.
import { type LocalDate, mondayOf, plusDays } from '../calendar';
import { type Change, inForce } from '../plan/changes';
import { isLost } from '../plan/workout';
import type { Day, Planning } from './days';
import { TAPER_DAYS } from './outline';
import { type DraftDay, type Memory, type Replanning, rideOf } from './state';

/** Rides that go as planned never make a workout in these days harder. */
export const CALM_DAYS = 7;
/** A level, or a day's load, is as expected within this share. */
const TOLERANCE = { difficulty: 0.05, tss: 0.3 };

export interface Draft {
  /** The first that fits a day is used. */
  days: DraftDay[];
  /** Those of them that the rider last saw, while riding goes as planned. */
  seen: DraftDay[];
  /** Today's, once it has begun. */
  locked: DraftDay[];
  /** Something has been learnt about the rider, so even the next days follow their levels upwards. */
  followsLevels: boolean;
  /** The calendar that results will be kept. */
  keeps: boolean;
  /** What was written before no longer suits the rider. */
  startsAfresh: boolean;
}

export function draftedThrough(today: LocalDate): LocalDate {
  return plusDays(mondayOf(plusDays(today, 13)), 6);
}

function slotKey({ slot, stage, ceiling, makesUp }: Day): string {
  return makesUp?.id ?? [slot?.family, slot?.minutes, slot?.mayBeHard, stage, ceiling].join(' ');
}

export function isFor({ date, slot }: DraftDay, day: Day): boolean {
  return date === day.date && (slot === null || slot === slotKey(day));
}

function wentAsPlanned(state: Replanning, date: LocalDate): boolean {
  const done = state.workouts.filter((workout) => workout.date === date && rideOf(state, workout));
  const plannedTss = done.reduce((sum, workout) => sum + workout.plannedTss, 0);
  const riddenTss = state.ridden.get(date)?.tss ?? 0;
  return (
    done.length > 0 && !done.some(isLost) && Math.abs(riddenTss - plannedTss) <= TOLERANCE.tss * plannedTss
  );
}

/** A fact from before `kept` may have shaped it. */
function takesBackOlder({ statedSinceKept }: Memory, { cause }: Change): boolean {
  if (cause.kind === 'undo') return !statedSinceKept.includes(cause.changeId);
  return cause.kind === 'event' && cause.action !== 'added' && !statedSinceKept.includes(cause.eventId);
}

export function readDraft(state: Replanning): Draft {
  const { memory, news, today } = state;
  const has = (...kinds: Change['cause']['kind'][]): boolean => inForce(news, ...kinds).length > 0;
  const isTakenBack = news.some((change) => takesBackOlder(memory, change));
  // What the plan made of a day's earlier rides may no longer hold, even if the day now looks as planned.
  const hasMovedPlan = (date: LocalDate): boolean =>
    inForce(state.changes, 'rides').some(({ cause, effects }) => cause.to === date && effects.length > 0);
  const isOffPlan = inForce(news, 'rides').some(
    ({ cause }) => cause.from !== cause.to || !wentAsPlanned(state, cause.to) || hasMovedPlan(cause.to),
  );

  const isRewritten = has('coaching', 'profile');
  const startsAfresh = isRewritten || has('history', 'restart');
  const followsLevels = isTakenBack || isOffPlan || has('rating', 'thresholds');
  const keeps = startsAfresh || followsLevels || has('new_day', 'rides', 'model_weeks');
  const latest = keeps ? memory.shown : memory.kept;
  const locked =
    isRewritten || isTakenBack || has('new_day') ? [] : latest.filter(({ date }) => date === today);
  const rewrittenFrom = inForce(news, 'model_weeks').at(0)?.cause.from;
  const seen =
    startsAfresh || followsLevels ? [] : latest.filter(({ date }) => !rewrittenFrom || date < rewrittenFrom);
  const days = [...seen, ...state.plan.modelDraft, ...(startsAfresh ? [] : memory.draft)];
  return { days, seen, locked, followsLevels, keeps, startsAfresh };
}

/** What was written for this day's slot, the version that suits the rider's level first. */
export function draftedFor(
  { state }: Planning,
  draft: Draft,
  day: Day,
): { entry: DraftDay; suits: boolean } | undefined {
  const locked = draft.locked.find((entry) => isFor(entry, day));
  day.isLocked = !!locked;
  if (locked) return { entry: locked, suits: true };

  const entries = draft.days.filter((entry) => isFor(entry, day));
  const suits = ({ asked }: DraftDay): boolean => {
    const change = asked && day.asked ? day.asked / asked - 1 : 0;
    const mayRise = draft.followsLevels || day.date > plusDays(state.today, CALM_DAYS);
    return change > -TOLERANCE.difficulty && (change < TOLERANCE.difficulty || !mayRise);
  };
  const suiting = entries.find(suits);
  return entries.length > 0 ? { entry: suiting ?? entries[0], suits: !!suiting } : undefined;
}

export function writeDraft(
  { state, days, goalEvent }: Planning,
  { keeps, startsAfresh }: Draft,
  unplaced: DraftDay[],
): Pick<Memory, 'draft' | 'kept' | 'shown' | 'statedSinceKept'> {
  const { memory, news, today } = state;
  // An event's last fortnight is sized as one, so it is written as one.
  const isEventNear = !!goalEvent && plusDays(goalEvent.date, -2 * TAPER_DAYS) <= draftedThrough(today);
  const through = isEventNear ? state.plan.end : draftedThrough(today);
  const written = days
    .filter(({ slot, date }) => slot && date <= through)
    .map((day): DraftDay => ({
      date: day.date,
      slot: slotKey(day),
      recipe: day.session?.recipe ?? null,
      ...(day.asked && { asked: day.asked }),
      ...(modelNoteOf(day) && { note: modelNoteOf(day) }),
    }));

  const shown = [...written, ...unplaced];
  const standing = startsAfresh
    ? []
    : memory.draft.filter(({ date, slot }) => date >= today && slot !== null);
  const writtenMondays = new Set(standing.map(({ date }) => mondayOf(date)));
  const stated = news.map(({ id, cause }) => (cause.kind === 'event' ? cause.eventId : id));
  return {
    draft: [...standing, ...written.filter(({ date }) => !writtenMondays.has(mondayOf(date)))],
    shown,
    kept: keeps ? shown : memory.kept,
    statedSinceKept: keeps ? [] : [...memory.statedSinceKept, ...stated],
  };
}

/** A language model's note holds while the workout is of the family that it wrote. */
export function modelNoteOf({ drafted, session, makesUp }: Day): string | undefined {
  return !makesUp && drafted?.recipe?.family === session?.family ? drafted?.note : undefined;
}
