// The persona sets the mix of intensities; the goal sets what the key sessions hold.
import type { PlanBrief } from '../coach';
import type { IntervalFamily } from '../sessions/interval-families';
import { suitableFamily } from '../sessions/suitable-family';
import { type Aim, aimOf } from './aim';
import type { SeasonWeek } from './outline';

/** The goal's own session, then two that support it. */
type Menu = [IntervalFamily, IntervalFamily, IntervalFamily];
type Menus = Record<Aim, Record<'base' | 'build' | 'peak', Menu>>;

const SWEET_SPOT_MENUS: Menus = {
  ftp: {
    base: ['sweet_spot', 'threshold', 'tempo'],
    build: ['threshold', 'sweet_spot', 'vo2_long'],
    peak: ['over_unders', 'threshold', 'sweet_spot'],
  },
  climbing: {
    base: ['sweet_spot', 'climbing', 'tempo'],
    build: ['climbing', 'sweet_spot', 'vo2_long'],
    peak: ['climbing', 'over_unders', 'sweet_spot'],
  },
  endurance: {
    base: ['sweet_spot', 'sweet_spot', 'tempo'],
    build: ['sweet_spot', 'threshold', 'tempo'],
    peak: ['sweet_spot', 'threshold', 'tempo'],
  },
  sprint: {
    base: ['sprints', 'sweet_spot', 'threshold'],
    build: ['sprints', 'anaerobic', 'sweet_spot'],
    peak: ['sprints', 'race_simulation', 'anaerobic'],
  },
  gran_fondo: {
    base: ['sweet_spot', 'climbing', 'tempo'],
    build: ['sweet_spot', 'climbing', 'vo2_long'],
    peak: ['climbing', 'sweet_spot', 'over_unders'],
  },
  sportive: {
    base: ['sweet_spot', 'threshold', 'tempo'],
    build: ['threshold', 'sweet_spot', 'vo2_short'],
    peak: ['over_unders', 'sweet_spot', 'climbing'],
  },
  race: {
    base: ['sweet_spot', 'threshold', 'sprints'],
    build: ['over_unders', 'vo2_long', 'sweet_spot'],
    peak: ['race_simulation', 'vo2_short', 'threshold'],
  },
};

const POLARIZED_MENUS: Menus = {
  ftp: {
    base: ['threshold', 'vo2_short', 'vo2_long'],
    build: ['threshold', 'vo2_long', 'vo2_short'],
    peak: ['over_unders', 'vo2_long', 'threshold'],
  },
  climbing: {
    base: ['climbing', 'vo2_short', 'vo2_long'],
    build: ['climbing', 'vo2_long', 'vo2_short'],
    peak: ['climbing', 'vo2_long', 'over_unders'],
  },
  endurance: {
    base: ['threshold', 'vo2_long', 'vo2_short'],
    build: ['threshold', 'vo2_long', 'vo2_short'],
    peak: ['threshold', 'vo2_long', 'climbing'],
  },
  sprint: {
    base: ['sprints', 'vo2_short', 'threshold'],
    build: ['sprints', 'anaerobic', 'vo2_long'],
    peak: ['sprints', 'race_simulation', 'anaerobic'],
  },
  gran_fondo: {
    base: ['threshold', 'vo2_long', 'vo2_short'],
    build: ['climbing', 'vo2_long', 'vo2_short'],
    peak: ['climbing', 'vo2_long', 'threshold'],
  },
  sportive: {
    base: ['threshold', 'vo2_short', 'vo2_long'],
    build: ['over_unders', 'vo2_long', 'vo2_short'],
    peak: ['over_unders', 'vo2_short', 'climbing'],
  },
  race: {
    base: ['threshold', 'vo2_short', 'sprints'],
    build: ['over_unders', 'vo2_long', 'anaerobic'],
    peak: ['race_simulation', 'vo2_short', 'vo2_long'],
  },
};

/** The week's `count` sessions, the most important first. With few hard days, the menu is spread over weeks. */
export function familiesFor(brief: PlanBrief, week: SeasonWeek, count: number): IntervalFamily[] {
  const menus = brief.personaId === 'polarized' ? POLARIZED_MENUS : SWEET_SPOT_MENUS;
  const [own, second, third] = menus[aimOf(brief.goal)][week.phase === 'taper' ? 'peak' : week.phase];
  const offWeekOrder = count === 1 ? [second] : [own, third, second];
  const order = week.isOffWeek ? offWeekOrder : [own, second, third];
  return order.slice(0, count).map((family) => suitableFamily(family, brief));
}
