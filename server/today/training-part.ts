import type { SQLWrapper } from 'drizzle-orm';

import type { Today } from '@/contract/today';
import type { LocalDate } from '@/domain/calendar';

import { storedAbility } from '../ability/read-ability';
import { unreadReview } from '../ability/review';
import type { Subqueries } from '../db/subquery';
import { currentFitness, type FormFacts, formFacts } from '../fitness/loads';
import { type CelebrationRow, celebrationsFrom, openCelebrations } from '../records/read-records';
import { keyRide, latestRide } from '../rides/ride-list';

export interface TrainingPart
  extends FormFacts, Pick<Today, 'latestRide' | 'keyRide' | 'detectedFtp' | 'abilityOffer' | 'reviewWeek'> {
  celebrations: CelebrationRow[];
}

export function trainingPart(riderId: SQLWrapper, today: SQLWrapper): Subqueries<TrainingPart> {
  return {
    ...formFacts(riderId, today),
    latestRide: latestRide(riderId),
    keyRide: keyRide(riderId, today),
    detectedFtp: storedAbility(riderId, 'detectedFtp'),
    abilityOffer: storedAbility(riderId, 'offer'),
    reviewWeek: unreadReview(riderId, today),
    celebrations: openCelebrations(riderId, today),
  };
}

export function finishTrainingPart(
  part: TrainingPart,
  today: LocalDate,
): Omit<TrainingPart, keyof FormFacts | 'celebrations'> & Pick<Today, 'fitness' | 'celebrations'> {
  return {
    fitness: currentFitness(part, today),
    latestRide: part.latestRide,
    keyRide: part.keyRide,
    detectedFtp: part.detectedFtp,
    abilityOffer: part.abilityOffer,
    reviewWeek: part.reviewWeek,
    // They wait until the rider is well.
    celebrations: part.formDay.health === 'ill' ? [] : celebrationsFrom(part.celebrations),
  };
}
