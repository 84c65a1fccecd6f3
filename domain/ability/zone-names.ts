import type { TrainingZone } from '../plan/workout';

/** As in the middle of a sentence. */
export const ZONE_NAMES: Record<TrainingZone, string> = {
  endurance: 'endurance',
  sweet_spot: 'sweet spot',
  threshold: 'threshold',
  vo2_max: 'VO2 max',
  anaerobic: 'anaerobic',
  sprint: 'sprint',
};
