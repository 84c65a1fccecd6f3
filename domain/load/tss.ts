export const TSS_BASES = ['power', 'hr', 'none'] as const;
export type TssBasis = (typeof TSS_BASES)[number];

/**
 * Training Stress Score: an hour at threshold is 100.
 * `intensity` is NP over FTP, or average over threshold heart rate; both formulas reduce to this one.
 */
export function trainingStress(durationSec: number, intensity: number): number {
  return (durationSec / 3600) * intensity ** 2 * 100;
}
