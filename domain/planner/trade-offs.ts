// What the plan gave up, in the rider's terms.
import { chunk, mean, sumBy } from 'es-toolkit';

import { dayName } from '../calendar';
import { minutesText } from '../plan/warnings';
import type { Day, Planning } from './days';

/** Fitness counts as held, and time as used, from this share. */
const ENOUGH = { fitness: 0.9, time: 0.8 };
/** Recovery weeks bring a block's mean load down to this share of its loading weeks'. */
const BLOCK_SHARE = 0.92;

const minutesOf = (week: Day[]): number =>
  sumBy(week, ({ workouts }) => sumBy(workouts, ({ plannedSec }) => plannedSec)) / 60;

function comingLoadingWeeks({ days, state }: Planning): Day[][] {
  const isLoading = ({ date, stage, timeOff }: Day): boolean =>
    date >= state.today && date <= state.plan.end && (stage === 'loading' || stage === 'basics') && !timeOff;
  return chunk(days, 7).filter((week) => week.every(isLoading));
}

/** Set where the rider's hours, all used, are too few to hold the fitness that they have. */
export function hoursAdvice(planning: Planning): string | undefined {
  const { days, todayIndex, weekMinutes, limits } = planning;
  const weeks = comingLoadingWeeks(planning);
  if (weeks.length === 0 || days[todayIndex].isAroundEvent || weekMinutes >= limits.hoursPerWeek * 60)
    return undefined;
  const { ctl } = days[todayIndex - 1];
  const held = (BLOCK_SHARE * mean(weeks.map((week) => sumBy(week, ({ tss }) => tss)))) / 7;
  const minutes = mean(weeks.map(minutesOf));
  if (held >= ENOUGH.fitness * ctl || minutes === 0) return undefined;

  const perHour =
    (BLOCK_SHARE *
      planning.prescribed({ family: 'endurance', minutes: 60 }, planning.state.plan.end).plannedTss) /
    7;
  const hours = Math.ceil(weekMinutes / 60 + (ctl - held) / perHour);
  return `${minutesText(weekMinutes)} a week holds a fitness of about ${Math.round(held)}, and yours is ${Math.round(ctl)}. One more hour would add about ${Math.round(perHour)}, and ${hours} hours would hold it all.`;
}

function shortenedLongDay({ isOneOff, session, freeMinutes, date }: Day): string | false {
  return (
    isOneOff &&
    session?.family === 'long_ride' &&
    session.recipe.minutes < freeMinutes &&
    `The long ride on ${dayName(date)} takes ${minutesText(session.recipe.minutes)} of your ${minutesText(freeMinutes)}, to keep your load safe.`
  );
}

export function tradeOffsOf(planning: Planning): string[] {
  const { state, weekMinutes, limits } = planning;
  const weeks = comingLoadingWeeks(planning);
  if (weeks.length === 0) return [];
  const usable = Math.min(weekMinutes, limits.hoursPerWeek * 60);
  const [first, biggest] = [minutesOf(weeks[0]), Math.max(...weeks.map(minutesOf))];
  const groupRides = state.availability.filter(({ isGroupRide }) => isGroupRide).length;
  const growth = biggest > first ? `, and the biggest ${minutesText(biggest)}` : '';
  return [
    hoursAdvice(planning),
    ...planning.days.map(shortenedLongDay),
    state.availability.length === 7 &&
      groupRides < 7 &&
      'You are free every day, but one day a week is kept for rest.',
    usable < weekMinutes && `With your experience, a week holds at most ${limits.hoursPerWeek} hours.`,
    first < ENOUGH.time * usable &&
      `Load has to rise gradually, so not all of your time is used at first: the next full week holds ${minutesText(first)}${growth}.`,
    groupRides >= limits.hardDaysPerWeek &&
      `A group ride is a hard day, and your experience allows ${limits.hardDaysPerWeek} a week, so the coach adds no intervals in a week with ${groupRides === 1 ? 'yours' : 'all of yours'}.`,
  ].flatMap((sentence) => sentence || []);
}
