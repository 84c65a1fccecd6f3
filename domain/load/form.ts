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

function readingAt(tsb: number): string {
  return FORM_BANDS.find(({ above }) => tsb > above)?.reading ?? OVERREACHED;
}

function readingOf(yesterday: DailyLoad, today: DailyLoad, days: number): string {
  if (today.ctl === 0) return 'These start with your first ride that has power or heart rate.';
  if (days < DAYS_BEFORE_ADVICE) return 'Too early to judge your form: that takes three weeks of rides.';
  if (today.atl < today.ctl * LAYOFF_SHARE) return 'Rested, but fitness is fading. Ease back in.';

  const { ctl, atl } = correctedFitness(yesterday, days - 1);
  const reading = readingAt(ctl - atl);
  if (days <= DAYS_CALIBRATING && reading !== readingAt(today.tsb)) {
    return `${reading} Form reads low while your history is short.`;
  }
  return today.tss > 0 ? `${reading} Today's ride shows in tomorrow's form.` : reading;
}

/** The figures are the plain ones. Only the reading allows for a short history. */
export function formToday(yesterday: DailyLoad, today: DailyLoad, firstRideDate: LocalDate | null): Form {
  const { ctl, atl, tsb, date } = today;
  const days = firstRideDate ? daysBetween(firstRideDate, date) + 1 : 0;
  return {
    ctl,
    atl,
    tsb,
    isCalibrating: days <= DAYS_CALIBRATING,
    reading: readingOf(yesterday, today, days),
  };
}
