// To hold its watts, a trainer pushes back harder as the pedals slow, until the rider can't turn them.
import type { Sample } from '../sensors/latest-readings';

const STALL = { underRpm: 40, underShare: 0.4, forSec: 5 };
const SPINNING = { fromRpm: 60, fromWatts: 30, forSec: 3 };
const RETURN = { fromPct: 50, pctASecond: 5 };

export interface Erg {
  /** How much of the target the trainer holds. 0 while it has let go for a stalled rider. */
  pct: number;
  /** Seconds in a row that the rider has been stalling or, at 0%, spinning again. */
  streakSec: number;
}

export const ERG_HOLDING: Erg = { pct: 100, streakSec: 0 };
/** After a stall or a pause, when the flywheel has to be brought back up to speed. */
export const ERG_RETURNING: Erg = { pct: RETURN.fromPct, streakSec: 0 };
const ERG_STALLED: Erg = { pct: 0, streakSec: 0 };

/** Null where the trainer should let go. */
export function ergWatts({ pct }: Erg, targetW: number | null): number | null {
  return targetW === null || pct === 0 ? null : Math.round((targetW * pct) / 100);
}

/** After one more second at `targetW`. A cadence of 0 proves nothing, since trainers that can't measure it send 0. */
export function nextErg(erg: Erg, { power, cadence }: Sample, targetW: number | null): Erg {
  if (targetW === null) return ERG_HOLDING;
  const heldW = ergWatts(erg, targetW);
  if (heldW === null) {
    const isSpinning = cadence ? cadence >= SPINNING.fromRpm : (power ?? 0) >= SPINNING.fromWatts;
    const streakSec = isSpinning ? erg.streakSec + 1 : 0;
    return streakSec < SPINNING.forSec ? { pct: 0, streakSec } : ERG_RETURNING;
  }
  const isStalling = cadence ? cadence < STALL.underRpm : power !== null && power < STALL.underShare * heldW;
  const streakSec = isStalling ? erg.streakSec + 1 : 0;
  if (streakSec >= STALL.forSec) return ERG_STALLED;
  return { pct: isStalling ? erg.pct : Math.min(100, erg.pct + RETURN.pctASecond), streakSec };
}
