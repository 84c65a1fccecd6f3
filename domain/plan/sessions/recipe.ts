import { cruisingStep } from '../intensity';
import { stepMidpoint } from '../targets';
import { INTERVAL_FAMILIES, isIntervalFamily, SHORT_TEST_MINUTES } from './interval-families';
import { intervalSession, setOf } from './interval-session';
import { type Ability, chooseSet, demandOf, type SetWish } from './set-choice';
import { enduranceRide, groupRide, longRide, recoverySpin, type SteadyStyle, turnOf } from './steady-rides';
import type { Session } from './steps';

/** A session's purpose, which can be cut to any length. */
export type Recipe =
  | SetWish
  | { family: 'recovery' }
  | { family: 'group_ride' }
  | ({ family: 'endurance' } & SteadyStyle)
  | ({ family: 'long_ride'; tempoMinutes: number } & SteadyStyle);

export function hasSet(recipe: Recipe): recipe is SetWish {
  return isIntervalFamily(recipe.family);
}

/** The full test, or the short one where `workMinutes` can't hold it. */
export function testRecipe(workMinutes = Infinity): Recipe {
  const [pct] = INTERVAL_FAMILIES.test.pcts;
  return { family: 'test', workMinutes: Math.max(SHORT_TEST_MINUTES, workMinutes), pct, recentTitles: [] };
}

/** Lasts exactly `minutes`. Where no set of efforts fits, it is an endurance ride. */
export function buildSession(recipe: Recipe, minutes: number, ability: Ability): Session {
  switch (recipe.family) {
    case 'recovery':
      return recoverySpin(minutes);
    case 'group_ride':
      return groupRide(minutes);
    case 'endurance':
      return enduranceRide(minutes, recipe);
    case 'long_ride':
      return longRide(minutes, recipe, recipe.tempoMinutes);
    default: {
      const set = chooseSet(recipe, minutes, ability);
      return set ? intervalSession(set, minutes) : enduranceRide(minutes, { turn: 0 });
    }
  }
}

/** Reads the purpose back from a session. What is built from it never holds more work, or a longer effort. */
export function recipeOf(session: Session): Recipe {
  const { family, title } = session;
  const { workMinutes, pct } = demandOf(session);
  if (isIntervalFamily(family)) {
    const kept = { ...setOf(session), family };
    return { family, workMinutes, pct, kept, mostEffortSec: kept.effortSec, recentTitles: [] };
  }
  const style = { turn: turnOf(title), pct: stepMidpoint(cruisingStep(session.steps)) };
  if (family === 'long_ride') return { family, ...style, tempoMinutes: workMinutes };
  return family === 'endurance' ? { family, ...style } : { family };
}
