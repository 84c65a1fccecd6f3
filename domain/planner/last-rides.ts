// The last rides before an event, which are set once its weeks have been laid out.
import { clamp, sumBy } from 'es-toolkit';

import { illnessBefore } from '../plan/safety';
import { roundMinutes } from '../workouts/steps';
import type { Day, Planning } from './days';
import { LEAST_TAPER_SHARE, TAPER_DAYS } from './outline';

/** At most, two days before the event and on its eve. */
const LAST_RIDE_MINUTES = { usual: 45, most: [150, 120] };

/** The last ride before an A or B event wakes the legs. */
export function placeOpeners({ days }: Planning): void {
  for (const { event, index } of days) {
    if (!event || event.priority === 'C') continue;
    const last = days
      .slice(Math.max(0, index - (event.priority === 'A' ? TAPER_DAYS : 3)), index)
      .findLast(({ slot, isAroundEvent }) => slot && !isAroundEvent);
    if (last?.slot?.family !== 'endurance') continue;
    const minutes = Math.min(last.slot.minutes, last.ceiling === 'easy' ? LAST_RIDE_MINUTES.usual : Infinity);
    last.slot = { ...last.slot, family: 'openers', purpose: 'openers', minutes };
  }
}

/** Where most of the week's time lies in the easy days before the event, they keep enough for a taper. */
export function fillTaper({ days, state, weekMinutes, limits }: Planning): void {
  const taper = days.filter(({ stage, date }) => stage === 'taper' && date < state.plan.end);
  const kept = ({ minutes, ceiling }: Day): number =>
    Math.min(minutes, ceiling === 'easy' ? LAST_RIDE_MINUTES.usual : Infinity);
  let lacking = LEAST_TAPER_SHARE * Math.min(weekMinutes, 60 * limits.hoursPerWeek) - sumBy(taper, kept);
  for (const [place, day] of taper.slice(-2).entries()) {
    if (day.isAroundEvent || illnessBefore(days, day.index)) continue;
    const most = Math.min(day.minutes, LAST_RIDE_MINUTES.most[place]);
    const minutes = Math.min(most, roundMinutes(kept(day) + lacking, Math.ceil));
    if (day.slot) day.slot.minutes = clamp(minutes, day.slot.minutes, day.freeMinutes);
    lacking -= Math.max(0, minutes - kept(day));
  }
}
