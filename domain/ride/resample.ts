import { type Riding, stretchOf } from './pauses';
import { NO_HR, NO_POWER, type RideSamples, ridingSecOf } from './samples';

const POWER_HOLD_SEC = 10;

/** Fills the seconds that smart recording or battery saving skipped with the reading before them. */
export function resample({ runs, ordinaryGapSec }: Riding): RideSamples {
  const stretches = runs.map(stretchOf);
  const power = new Int16Array(ridingSecOf(stretches));
  const hr = new Uint8Array(power.length);
  const powerHoldSec = Math.max(POWER_HOLD_SEC, ordinaryGapSec);

  let sec = 0;
  for (const run of runs) {
    for (let index = 0; index < run.length; index++) {
      const point = run[index];
      const gapSec = index + 1 < run.length ? run[index + 1].time - point.time : 1;
      for (let held = 0; held < gapSec; held++, sec++) {
        power[sec] = held === 0 || gapSec <= powerHoldSec ? point.power : NO_POWER;
        hr[sec] = point.hr;
      }
    }
  }
  return {
    stretches,
    power: power.some((watts) => watts > 0) ? power : null,
    hr: hr.some((bpm) => bpm !== NO_HR) ? hr : null,
  };
}
