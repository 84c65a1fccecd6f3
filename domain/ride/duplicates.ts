import { ridingSecOf, type Stretch } from './samples';

/** A copy may be counted when it is at least this share of the longest. */
const FULL_COPY_SHARE = 0.8;

/** One recording of a ride, which other devices and sources may have recorded too. */
export interface RideCopy {
  /** Settles ties, so it must not depend on when the copy arrived. */
  key: string;
  stretches: readonly Stretch[];
  /** A power stream. */
  hasPower: boolean;
  hasHr: boolean;
  /** Patchy power still gives a load, which a copy without sensors can't. */
  hasSomePower: boolean;
}

function sharedSec(ours: readonly Stretch[], theirs: readonly Stretch[]): number {
  let shared = 0;
  for (let our = 0, their = 0; our < ours.length && their < theirs.length;) {
    const ourEnd = ours[our].start + ours[our].sec;
    const theirEnd = theirs[their].start + theirs[their].sec;
    shared += Math.max(0, Math.min(ourEnd, theirEnd) - Math.max(ours[our].start, theirs[their].start));
    if (ourEnd < theirEnd) our++;
    else their++;
  }
  return shared;
}

/** Their riding seconds overlap by more than half of the shorter, so a ride inside a pause is separate. */
export function isSameRide(ours: readonly Stretch[], theirs: readonly Stretch[]): boolean {
  return sharedSec(ours, theirs) > Math.min(ridingSecOf(ours), ridingSecOf(theirs)) / 2;
}

/** One group for each ride. Two halves are joined by a copy that spans both, whichever came first. */
export function groupCopies<Copy extends Pick<RideCopy, 'stretches'>>(copies: readonly Copy[]): Copy[][] {
  return copies.reduce<Copy[][]>((groups, copy) => {
    const joined = groups.filter((group) =>
      group.some((other) => isSameRide(copy.stretches, other.stretches)),
    );
    return [...groups.filter((group) => !joined.includes(group)), [...joined.flat(), copy]];
  }, []);
}

/** The richest of the copies that cover most of the ride: power, then heart rate, then the longer. */
export function countedCopy<Copy extends RideCopy>(group: readonly Copy[]): Copy {
  const longestSec = Math.max(...group.map(({ stretches }) => ridingSecOf(stretches)));
  const [richest] = group
    .filter(({ stretches }) => ridingSecOf(stretches) / longestSec >= FULL_COPY_SHARE)
    .sort(
      (a, b) =>
        Number(b.hasPower) - Number(a.hasPower) ||
        Number(b.hasHr) - Number(a.hasHr) ||
        Number(b.hasSomePower) - Number(a.hasSomePower) ||
        ridingSecOf(b.stretches) - ridingSecOf(a.stretches) ||
        (a.key < b.key ? -1 : 1),
    );
  return richest;
}
