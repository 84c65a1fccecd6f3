import { earliestOf, latestOf, mondayOf, plusDays } from '../calendar';
import type { Fitness } from '../load/fitness';
import type { PlanBrief, PlanDraft } from '../plan/coach';
import { estimateFitness } from '../plan/estimates';
import { PERSONAS } from '../plan/personas';
import { dayName } from '../plan/safety/timeline';
import { planEnd } from '../plan/season';
import { basisFor } from '../plan/targets';
import { type Focus, type Goal, RANGES } from '../rider';
import { briefFrom, firstDayToRewrite } from './brief';
import { closeUndos, logChange } from './change-log';
import { easeUntilSafe } from './ease-until-safe';
import { type ChangeWords, isRunning, type PlanState, remember, type Season } from './plan-state';
import { applyEdit, newWorkout } from './plan-workouts';
import { assumedFitness, measuredFitness } from './planning-fitness';
import { seasonWithDraft } from './replan';
import { safetyCheck } from './safety-check';
import { loadLine } from './wording';

export type Coaching = Pick<Season, 'goal' | 'personaId'>;

const FOCUS_NAMES: Record<Focus, string> = {
  ftp: 'FTP',
  climbing: 'Climbing',
  endurance: 'Endurance',
  sprint: 'Sprint',
};

function goalName(goal: Goal): string {
  return goal.kind === 'event'
    ? `${goal.eventName} on ${dayName(goal.eventDate)}`
    : `${FOCUS_NAMES[goal.focus]} focus`;
}

/** What the season's phases are laid out towards. */
function aimOf(goal: Goal): string {
  return goal.kind === 'event' ? goal.eventDate : goal.focus;
}

function startingFitness(state: PlanState): Fitness {
  const { level, availability, thresholds } = state;
  return (
    measuredFitness(state) ??
    (isRunning(state) ? assumedFitness(state) : estimateFitness(level, availability, basisFor(thresholds)))
  );
}

function nextSeason(state: PlanState, { goal, personaId }: Coaching): Season {
  const { season, today } = state;
  const goalStart =
    isRunning(state) && aimOf(goal) === aimOf(season.goal) ? earliestOf(season.goalStart, today) : today;
  const earliestKept = latestOf(season.start, plusDays(today, -RANGES.eventDaysAhead.max));
  const start = isRunning(state) ? earliestOf(earliestKept, goalStart) : today;
  return {
    goal,
    personaId,
    start,
    goalStart,
    end: planEnd(goal, goalStart),
    outline: season.outline.filter(({ monday }) => monday >= mondayOf(start)),
    tradeOffs: [],
    assumed: { ...startingFitness(state), date: today },
    modelWroteThrough: null,
  };
}

export function newPlanBrief(state: PlanState, coaching: Coaching): PlanBrief {
  return briefFrom({ ...state, season: nextSeason(state, coaching) }, firstDayToRewrite(state));
}

function planLine(state: PlanState): string {
  const { goal, personaId } = state.season;
  return `${goalName(goal)}, with ${PERSONAS[personaId].name}: ${loadLine(state)}`;
}

function headline(
  old: PlanState,
  { goal, personaId, assumed }: Season,
): Pick<ChangeWords, 'title' | 'cause'> {
  const kept = 'Past workouts and your progress are kept.';
  if (!isRunning(old)) return { title: `New plan: ${goalName(goal)}`, cause: 'Your last plan had ended.' };
  if (goalName(goal) !== goalName(old.season.goal)) {
    return { title: `New goal: ${goalName(goal)}`, cause: `You changed your goal. ${kept}` };
  }
  if (personaId !== old.season.personaId) {
    return {
      title: `${PERSONAS[personaId].name} is now your coach`,
      cause: `You changed your coach. ${kept}`,
    };
  }
  return {
    title: 'Plan rebuilt',
    cause: `You asked for a fresh plan, which starts from a usual load of ${Math.round(assumed.ctl)} TSS a day. ${kept}`,
  };
}

/** Puts in force a draft that was written for `newPlanBrief`. */
export function adoptPlan(state: PlanState, coaching: Coaching, draft: PlanDraft): PlanState {
  const from = firstDayToRewrite(state);
  const season = seasonWithDraft(nextSeason(state, coaching), from, draft);
  const cleared = remember(
    closeUndos(state, () => true),
    { uneased: [], waivers: [], declinedCtl: null },
  );
  const drafted = applyEdit(
    { ...cleared, season, isInForce: true },
    {
      before: state.workouts.filter(({ date, status }) => date >= from && status !== 'done'),
      after: draft.workouts.map((workout) => newWorkout(state, workout)),
    },
  );
  // A ride may have arrived while the coach was writing.
  const next = easeUntilSafe(drafted, safetyCheck(drafted));
  if (!state.isInForce) return next;
  return logChange(next, 'rider', {
    ...headline(state, season),
    before: planLine(state),
    after: planLine(next),
  });
}
