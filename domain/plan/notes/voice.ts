import type { Phase } from '../coach';
import type { WorkoutFamily } from '../workout';

export type Topic = WorkoutFamily | 'long_ride_with_tempo';

/** Why a workout is where it is. `longer` and `harder` compare it with the plan's previous one of its family. */
export type Occasion =
  | Phase
  | 'recovery'
  | 'comeback'
  | 'closing'
  | 'checkpoint'
  | 'longer'
  | 'harder'
  | 'swapped'
  | 'shortened'
  | 'eased';

/**
 * A persona's sentences. A note is one `why`, one `now` and one `how`, so any three must read well together.
 * None names a day, since a workout can be moved, and figures are placeholders (see note-figures.ts).
 * A target can read "240–260 W", "full effort (never under 400 W)", "150–158 bpm" or "9 out of 10 by feel".
 */
export interface Voice {
  topics: Record<Topic, { why: string[]; how: string[] }>;
  /** Takes the place of `how` for an easy ride with brisker stretches. */
  howWithLifts: string[];
  now: Record<Occasion, string[]>;
}
