import type { Leg } from './pedalling';

// Powers are shares of the true FTP. With these figures a rider lasts about an hour at 1.
export const TYPICAL_STAMINA = { reserveSec: 70, lostPerHardHour: 0.1 };
const SUSTAINABLE = { fresh: 1.04, least: 0.8 };
const AFTER_CRACKING = 0.85;

/**
 * Riding above sustainable power spends a reserve that easier riding restores, and hard riding lowers
 * what is sustainable. A rider whose reserve runs out limps through the rest of that leg.
 */
export function limitedBy(
  trueFtpW: number,
  legs: Leg[],
  { reserveSec, lostPerHardHour } = TYPICAL_STAMINA,
): Leg[] {
  let reserve = reserveSec;
  let sustainable = SUSTAINABLE.fresh;

  function secondsHeld(share: number, sec: number): number {
    for (let second = 0; second < sec; second++) {
      const excess = share - sustainable;
      if (excess > reserve) return second;
      reserve -= excess > 0 ? excess : excess * (1 - reserve / reserveSec);
      sustainable = Math.max(SUSTAINABLE.least, sustainable - (lostPerHardHour * share ** 4) / 3600);
    }
    return sec;
  }

  return legs.flatMap((leg) => {
    const heldSec = secondsHeld(leg.watts / trueFtpW, leg.sec);
    const limp = AFTER_CRACKING * sustainable;
    secondsHeld(limp, leg.sec - heldSec);
    return [
      { ...leg, sec: heldSec },
      { ...leg, sec: leg.sec - heldSec, watts: limp * trueFtpW },
    ];
  });
}
