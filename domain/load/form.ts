import { daysBetween, type LocalDate } from '../calendar';
import {
  correctedFitness,
  type DailyLoad,
  DAYS_BEFORE_ADVICE,
  DAYS_CALIBRATING,
  type Fitness,
} from './fitness';

/** By TSB, freshest first. */
const FORM_BANDS = [
  { above: 25, reading: 'Very fresh. Ideal for an event, but fitness fades if it lasts.' },
  { above: 5, reading: 'Fresh, and ready for a hard ride.' },
  { above: -10, reading: 'Balanced: you are recovering as fast as you train.' },
  { above: -30, reading: 'Tired in the way that builds fitness.' },
];
const OVERREACHED = 'Very tired. Take an easy day or two before more hard work.';
/** Fatigue falls to this share of fitness after about two weeks without a ride. */
const LAYOFF_SHARE = 0.2;

export interface Form extends Fitness {
  tsb: number;
  isCalibrating: boolean;
  reading: string;
}

function historyDays(firstRideDate: LocalDate | null, date: LocalDate): number {
  return firstRideDate ? daysBetween(firstRideDate, date) + 1 : 0;
}

/** Fitness at the end of `day` to plan and advise by, or null while the history is too short to say. */
export function trustedFitness(day: DailyLoad, firstRideDate: LocalDate | null): Fitness | null {
  const days = historyDays(firstRideDate, day.date);
  return days < DAYS_BEFORE_ADVICE ? null : correctedFitness(day, days);
}

function readingOf(yesterday: DailyLoad, today: DailyLoad, days: number): string {
  if (today.ctl === 0) return 'These start with your first ride that has power or heart rate.';
  if (days < DAYS_BEFORE_ADVICE) return 'Too early to judge your form: that takes three weeks of rides.';
  if (today.atl < today.ctl * LAYOFF_SHARE) return 'Rested, but fitness is fading. Ease back in.';

  const { ctl, atl } = correctedFitness(yesterday, days - 1);
  const reading = FORM_BANDS.find(({ above }) => ctl - atl > above)?.reading ?? OVERREACHED;
  return today.tss > 0 ? `${reading} Today's ride shows in tomorrow's form.` : reading;
}

/** The figures are the plain ones. Only the reading allows for a short history. */
export function formToday(yesterday: DailyLoad, today: DailyLoad, firstRideDate: LocalDate | null): Form {
  const { ctl, atl, tsb, date } = today;
  const days = historyDays(firstRideDate, date);
  return {
    ctl,
    atl,
    tsb,
    isCalibrating: days <= DAYS_CALIBRATING,
    reading: readingOf(yesterday, today, days),
  };
}
