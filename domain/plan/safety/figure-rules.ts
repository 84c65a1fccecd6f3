// The rules on what a workout shows: its intervals, its totals and the figures in its note.
import { totalSec } from '../intensity';
import { renderNote } from '../note-figures';
import { plannedStress } from '../planned-stress';
import { heartRateCeilingPct, INTERVAL_SEC, TARGET_PCT } from '../targets';
import type { Interval, PrescribedWorkout } from '../workout';
import type { SessionFault } from './session-rules';

/** A target or load written out in a template would go stale at the next change of FTP or factor. */
const FIXED_FIGURE = /\d\s*(%|(w|watts?|bpm|beats|tss)\b)/i;

function isInRange({ sec, targetLowPct, targetHighPct }: Interval): boolean {
  return (
    [sec, targetLowPct, targetHighPct].every(Number.isInteger) &&
    sec >= INTERVAL_SEC.min &&
    sec <= INTERVAL_SEC.max &&
    targetLowPct >= TARGET_PCT.min &&
    targetLowPct <= targetHighPct &&
    targetHighPct <= TARGET_PCT.max
  );
}

export function figureFaults(workout: PrescribedWorkout): SessionFault[] {
  const { intervals, note, noteTemplate } = workout;
  if (intervals.length === 0 || !intervals.every(isInRange)) {
    const lengths = `${INTERVAL_SEC.min} to ${INTERVAL_SEC.max} s`;
    return [
      { rule: 'interval', fault: `needs intervals of ${lengths} at ${TARGET_PCT.min} to ${TARGET_PCT.max}%` },
    ];
  }

  const faults: SessionFault[] = [];
  if (workout.plannedSec !== totalSec(intervals) || workout.plannedTss !== plannedStress(intervals)) {
    faults.push({ rule: 'S2', fault: "has a length or load that doesn't match its intervals" });
  }
  if (note !== renderNote(workout) || /[{}]/.test(note) || FIXED_FIGURE.test(noteTemplate)) {
    faults.push({ rule: 'S2', fault: "has a note whose figures don't come from its intervals" });
  }
  const ceiling = heartRateCeilingPct(workout.calibration);
  if (intervals.some(({ basis, targetHighPct }) => basis === 'hr' && targetHighPct > ceiling)) {
    faults.push({ rule: 'S10', fault: 'asks for a heart rate that is too high' });
  }
  return faults;
}
