import type { LocalDate } from '../calendar';
import type { ThresholdKind } from '../load/thresholds';
import type { Level } from '../rider';

/** About the noise of any estimate of a threshold. */
export const LEAST_CHANGE = 0.03;

export const OFFER_CAUSES = [
  'test',
  'best_20_minutes',
  'rides',
  'failed_workouts',
  'break',
  'watts_per_beat',
] as const;

export interface ThresholdOffer {
  kind: ThresholdKind;
  value: number;
  current: number | null;
  cause: (typeof OFFER_CAUSES)[number];
  /** When the cause showed. */
  date: LocalDate;
}

export interface LevelOffer {
  kind: 'level';
  value: Level;
  current: Level;
}

export type AbilityOffer = ThresholdOffer | LevelOffer;

export interface OfferAnswer {
  offer: AbilityOffer;
  isAccepted: boolean;
  date: LocalDate;
}

export interface DetectedFtp {
  watts: number;
  rideId: string;
  date: LocalDate;
}
