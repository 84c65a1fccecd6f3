import { sortBy } from 'es-toolkit';

import { earliestOf, latestOf, plusDays } from '../calendar';
import { type Change, inForce, type TimeOffFact } from '../plan/changes';
import type { TimeOff } from '../rider';

export interface BookedTimeOff extends TimeOff {
  id: string;
}

/** Time off of the same kind that it touches merges with it. */
function booked(all: BookedTimeOff[], { timeOffId, reason, from, to }: TimeOffFact): BookedTimeOff[] {
  const touching = all.filter(
    (other) => other.kind === reason && other.from <= plusDays(to, 1) && other.to >= plusDays(from, -1),
  );
  const dates = [from, to, ...touching.flatMap((other) => [other.from, other.to])];
  return [
    ...all.filter((other) => !touching.includes(other)),
    { id: touching.at(0)?.id ?? timeOffId, kind: reason, from: earliestOf(...dates), to: latestOf(...dates) },
  ];
}

function ended(all: BookedTimeOff[], { reason, from, to }: TimeOffFact): BookedTimeOff[] {
  return all.flatMap((entry) => {
    if (entry.kind !== reason || entry.to < from || entry.from > to) return entry;
    return entry.from < from ? { ...entry, to: plusDays(from, -1) } : [];
  });
}

export function timeOffOf(changes: Change[]): BookedTimeOff[] {
  const all = inForce(changes, 'time_off', 'time_off_ended').reduce<BookedTimeOff[]>(
    (entries, { cause }) => (cause.kind === 'time_off' ? booked : ended)(entries, cause),
    [],
  );
  return sortBy(all, ['from']);
}
