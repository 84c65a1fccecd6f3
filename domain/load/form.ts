import { daysBetween, type LocalDate } from '../calendar';
import {
  correctedFitness,
  type DailyLoad,
  DAYS_BEFORE_ADVICE,
  DAYS_CALIBRATING,
  type Fitness,
} from './fitness';

/** What the reading must agree with. */
export interface FormDay {
  /** `recovering` is the week after an illness. */
  health: 'well' | 'ill' | 'recovering';
  /** The rider has said so today. */
  hasTiredLegs: boolean;
  /** What is still to be ridden today. */
  ahead: 'event' | 'key' | 'other';
}

/** By TSB, freshest first. Only a key workout that is still ahead hears whether the rider is ready for it. */
const FORM_BANDS = [
  {
    above: 25,
    other: 'Very fresh. Fitness fades if this lasts.',
    key: "Very fresh, and ready for today's workout.",
    event: 'Very fresh, and ready for your event.',
  },
  {
    above: 5,
    other: 'Fresh: you have recovered from your training.',
    key: "Fresh, and ready for today's workout.",
    event: 'Fresh, and ready for your event.',
  },
  {
    above: -10,
    other: 'Balanced: you are recovering as fast as you train.',
    key: "Balanced, and ready for today's workout.",
    event: 'Balanced, and ready for your event.',
  },
  {
    above: -30,
    other: 'Tired in the way that builds fitness.',
    key: 'Tired in the way that builds fitness. Warm up well.',
    event: 'Carrying some fatigue. Start your event steadily.',
  },
];
const OVERREACHED = {
  other: 'Very tired. Easy days and sleep will turn it into fitness.',
  key: "Very tired. Shorten today's workout if your legs agree.",
  event: 'Very tired. Start your event steadily.',
};
/** Fatigue falls to this share of fitness after about two weeks without a ride. */
const LAYOFF_SHARE = 0.2;
/** Times the usual day's load. The legs still feel such a day on the next, even where the average says fresh. */
const BIG_DAY = 1.5;

/** Between the form that is shown and the one that is judged. */
const MISLEADING_GAP = 10;

export interface Form extends Fitness {
  tsb: number;
  isCalibrating: boolean;
  reading: string;
}

function bandAt(tsb: number): typeof OVERREACHED {
  return FORM_BANDS.find(({ above }) => tsb > above) ?? OVERREACHED;
}

function readingOf(yesterday: DailyLoad, today: DailyLoad, days: number, day: FormDay): string {
  if (day.health === 'ill') return "These figures can't see illness. Rest until you are well.";
  if (today.ctl === 0) return 'These start with your first ride.';
  if (today.tss > 0) return "Today's ride is in your fatigue, and shows in your form tomorrow.";
  if (day.hasTiredLegs) return 'Your legs are tired, and they know more than these figures do.';
  if (day.health === 'recovering')
    return 'After illness, form reads fresher than you are. Build back gently.';
  if (days < DAYS_BEFORE_ADVICE) return 'Too early to judge your form: that takes three weeks of rides.';
  if (today.atl < today.ctl * LAYOFF_SHARE) return 'Rested, but fitness is fading.';

  const { ctl, atl } = correctedFitness(yesterday, days - 1);
  if (yesterday.tss > BIG_DAY * ctl && ctl > atl) return "Yesterday's ride is still in your legs.";
  const band = bandAt(ctl - atl);
  const readsLow = days <= DAYS_CALIBRATING && ctl - atl - today.tsb >= MISLEADING_GAP;
  return band[day.ahead] + (readsLow ? ' Form reads low while your history is short.' : '');
}

/** The figures are the plain ones. Only the reading allows for a short history. */
export function formToday(
  yesterday: DailyLoad,
  today: DailyLoad,
  firstRideDate: LocalDate | null,
  day: FormDay,
): Form {
  const { ctl, atl, tsb, date } = today;
  const days = firstRideDate ? daysBetween(firstRideDate, date) + 1 : 0;
  return {
    ctl,
    atl,
    tsb,
    isCalibrating: days <= DAYS_CALIBRATING,
    reading: readingOf(yesterday, today, days, day),
  };
}
