import { maxBy, partition, sumBy } from 'es-toolkit';

import { readingsOf } from './readings';
import { NO_HR, NO_POWER, type RideSamples, ridingSecOf, type Stretch } from './samples';

/** A copy may be counted when it is at least this share of the longest. */
const FULL_COPY_SHARE = 0.8;
/** Riders round their minutes, and count their stops. */
const LOGGED_SLACK = { share: 1 / 3, minSec: 600 };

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

/** Seconds that two recordings both hold, with the index of the first of them in each one's samples. */
interface Overlap {
  ours: number;
  theirs: number;
  sec: number;
}

function overlaps(ours: readonly Stretch[], theirs: readonly Stretch[]): Overlap[] {
  const found: Overlap[] = [];
  const passed = { ours: 0, theirs: 0 };
  for (let our = 0, their = 0; our < ours.length && their < theirs.length;) {
    const [a, b] = [ours[our], theirs[their]];
    const start = Math.max(a.start, b.start);
    const sec = Math.min(a.start + a.sec, b.start + b.sec) - start;
    if (sec > 0)
      found.push({ ours: passed.ours + start - a.start, theirs: passed.theirs + start - b.start, sec });
    if (a.start + a.sec < b.start + b.sec) passed.ours += ours[our++].sec;
    else passed.theirs += theirs[their++].sec;
  }
  return found;
}

/** Their riding seconds overlap by more than half of the shorter, so a ride inside a pause is separate. */
export function isSameRide(ours: readonly Stretch[], theirs: readonly Stretch[]): boolean {
  const sharedSec = sumBy(overlaps(ours, theirs), ({ sec }) => sec);
  return sharedSec > Math.min(ridingSecOf(ours), ridingSecOf(theirs)) / 2;
}

interface Span {
  startAt: Date;
  endAt: Date;
  durationSec: number;
}

/** The recording began on the day of a ride logged by hand, before that was logged, and is about as long. */
export function isLoggedAs(recording: Span, logged: Span): boolean {
  const slackSec = Math.max(LOGGED_SLACK.minSec, logged.durationSec * LOGGED_SLACK.share);
  const isInTime = recording.startAt >= logged.startAt && recording.startAt < logged.endAt;
  return isInTime && Math.abs(recording.durationSec - logged.durationSec) <= slackSec;
}

/** One group for each ride. Two halves are joined by a copy that spans both, whichever came first. */
export function groupCopies<Copy extends Pick<RideCopy, 'stretches'>>(copies: readonly Copy[]): Copy[][] {
  return copies.reduce<Copy[][]>((groups, copy) => {
    const [joined, apart] = partition(groups, (group) =>
      group.some((other) => isSameRide(copy.stretches, other.stretches)),
    );
    return [...apart, [...joined.flat(), copy]];
  }, []);
}

/** The richest of the copies that cover most of the ride: power, then heart rate, then the longer. */
export function countedCopy<Copy extends RideCopy>(group: readonly Copy[]): Copy {
  const longestSec = Math.max(...group.map(({ stretches }) => ridingSecOf(stretches)));
  const [richest] = group
    .filter(({ stretches }) => ridingSecOf(stretches) >= longestSec * FULL_COPY_SHARE)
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

/** The counted copy's samples. A sensor that it lacks comes from the other copy that has most of it. */
export function mergeSamples(counted: RideSamples, others: readonly RideSamples[]): RideSamples {
  function borrow(sensor: 'power' | 'hr', absent: number): Int16Array | null {
    const offers = others.map((other) => {
      const stream = new Int16Array(ridingSecOf(counted.stretches)).fill(absent);
      for (const { ours, theirs, sec } of overlaps(counted.stretches, other.stretches)) {
        stream.set(other[sensor]?.subarray(theirs, theirs + sec) ?? [], ours);
      }
      return stream;
    });
    const fullest = maxBy(offers, (stream) => readingsOf(stream, absent).length);
    return fullest?.some((reading) => reading > 0) ? fullest : null;
  }

  const hr = counted.hr ?? borrow('hr', NO_HR);
  return { ...counted, power: counted.power ?? borrow('power', NO_POWER), hr: hr && new Uint8Array(hr) };
}
