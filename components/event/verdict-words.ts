import type { Expectation } from '@/domain/events/expectation';
import type { Preparation } from '@/domain/events/preparation';
import type { Readiness } from '@/domain/events/readiness';
import { formatDuration } from '@/lib/format/durations';

function remedy(
  { longestRideSec, neededRideSec, ctl, neededCtl, longerDays }: Preparation,
  readiness: Readiness,
): string | null {
  if (ctl < neededCtl) return 'It takes more hours each week, more weeks, or a shorter route.';
  if (longestRideSec >= neededRideSec) return null;
  if (longerDays.length > 0)
    return longerDays.some(({ minutes }) => minutes * 60 >= neededRideSec)
      ? null
      : 'You can get part of the way there.';
  return readiness === 'unprepared'
    ? "A longer ride can't be built safely in the time left, so think about a shorter route."
    : "A longer ride can't be built safely in the time left. Start gently, and eat from the first hour.";
}

export function explainVerdict(
  readiness: Readiness,
  preparation: Preparation,
  expected: Expectation,
): string {
  const { longestRideSec, neededRideSec, ctl, neededCtl } = preparation;
  const longest =
    longestRideSec > 0
      ? `Your longest ride before it is ${formatDuration(longestRideSec)}`
      : 'You have no ride before it';
  // Rounded up, so that it never reads the same as a ride that falls short of it.
  const needed = formatDuration(Math.ceil(neededRideSec / 60) * 60);
  if (preparation.isAfterPlan)
    return `The next one will need to build to a ride of ${needed}, and a fitness of ${Math.ceil(neededCtl)}.`;
  return [
    longestRideSec < neededRideSec
      ? `${longest}, and a day this long calls for one of ${needed}.`
      : `${longest}, which is long enough.`,
    ctl < neededCtl &&
      `Its ${expected.tss} TSS needs a fitness of ${Math.ceil(neededCtl)}, and you will start with about ${Math.floor(ctl)}.`,
    remedy(preparation, readiness),
  ]
    .filter(Boolean)
    .join(' ');
}
