import type { WorkoutFamily } from '../workout';

export type Topic = WorkoutFamily | 'late_efforts';

/** Why a workout is where it is. The first five compare it with `{last}`, the one before it in its zone. */
export type Occasion =
  | 'up'
  | 'same'
  | 'down'
  | 'felt_easy'
  | 'struggled'
  | 'base'
  | 'build'
  | 'peak'
  | 'recovery'
  | 'taper'
  | 'comeback';

export interface Persona {
  name: string;
  style: string;
  philosophy: string;
  /** Shares of riding time in a typical loading week. They add up to 100. */
  mix: { easyPct: number; moderatePct: number; hardPct: number };
  /** What the persona rides where a goal's menu leaves the choice to it. */
  picks: Record<'staple' | 'steady' | 'hills' | 'extra' | 'gentle', WorkoutFamily>;
  /** The % of FTP of a long ride's late efforts: on a day that may be hard, and on one that may not. */
  lateEffortPct: { hard: number; light: number };
  /** The most of a week's time that goes to work at 95% of FTP or more. */
  mostHardShare: number;
  /**
   * No note names a day, since a workout can be moved, and figures are placeholders (see workouts/notes.ts). A target
   * can read "240–260 W", "full effort", "150–158 bpm" or "9 out of 10 by feel". Each topic has enough notes for a
   * fortnight without a repeat.
   */
  notes: Record<Topic, string[]>;
  occasions: Record<Occasion, string[]>;
}
