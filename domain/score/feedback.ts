import { HEART_RATE_SETTLES_SEC } from '../plan/feel';
import type { PersonaId } from '../rider';
import { minutes } from './evidence';
import type { ExecutionScore } from './execution-score';
import { type LessonKind, lessonOf } from './lessons';
import type { RideReview } from './ride-review';

const HR_CAVEAT = `Heart rate is too slow to judge efforts under ${minutes(HEART_RATE_SETTLES_SEC)}, so ride those by feel.`;

const ADVICE: Record<PersonaId, Record<LessonKind, (aim: string) => string>> = {
  data: {
    lowTest: (aim) =>
      `If ${aim} was your limit, your threshold is set too high. Lower it and the targets will fit.`,
    noSurge: (aim) => `A full effort should leave it well above ${aim}.`,
    stopped: (aim) => `The full set at ${aim} gives more training than part of it ridden harder.`,
    tooEasy: (aim) => `The planned stimulus starts at ${aim}: make that your floor.`,
    tooShort: (aim) => `Another ${aim} would close the gap.`,
    dropout: (aim) => `Check its battery, so that the next effort at ${aim} counts.`,
    faded: (aim) => `Open at ${aim} and eat early, so that the last matches the first.`,
    effortTooHard: (aim) => `Cap it at ${aim}: above that, fatigue grows faster than fitness.`,
    easyTooHard: (aim) => `Stay under ${aim} there, and spend the difference on the hard work.`,
    tooLong: (aim) => `Extra time is unplanned load, so keep any to ${aim} or less.`,
    uneven: (aim) => `Watch the lap average and hold it near ${aim} from the first minute.`,
    beatTarget: (aim) => `This target has no ceiling, so ${aim} is the new figure to beat.`,
    onTarget: (aim) => `Nothing to correct: settle on ${aim} early next time too.`,
  },
  polarized: {
    lowTest: (aim) =>
      `A test can't be failed. If ${aim} was all you had, lower your threshold so that easy is easy.`,
    noSurge: (aim) => `Short means hard. Commit from the first stroke and leave ${aim} behind.`,
    stopped: (aim) => `Hard days are few, so finish them. Arrive rested and hold ${aim} to the end.`,
    tooEasy: (aim) => `Each ride has one job. Come to this one fresh and hold at least ${aim}.`,
    tooShort: (aim) => `Easy time is the foundation. Find the other ${aim}.`,
    dropout: (aim) => `Your legs still count it. Learn how ${aim} feels, and check the battery.`,
    faded: (aim) => `Start at ${aim}, no higher. The last effort is the one that matters.`,
    effortTooHard: (aim) => `Hard is enough. Stop at ${aim} and recover in time for the next one.`,
    easyTooHard: (aim) => `Easy means easy. Stay under ${aim}, even uphill.`,
    tooLong: (aim) => `More is fine only when it is easy: ${aim} or less.`,
    uneven: (aim) => `Surges blur the zones. Find a quiet road and sit on ${aim}.`,
    beatTarget: (aim) => `That is what hard means. Keep the easy days easy and ${aim} will rise.`,
    onTarget: (aim) => `That is the discipline. Keep to ${aim} and add nothing.`,
  },
  motivational: {
    lowTest: (aim) => `If ${aim} was everything, be proud of it. Lower your threshold and build from here!`,
    noSurge: (aim) => `Next time let it fly, and watch it jump past ${aim}!`,
    stopped: (aim) => `This one got away, and the next is yours. Settle in at ${aim} and see it through.`,
    tooEasy: (aim) => `There's more in you. Next time chase ${aim}, one minute at a time.`,
    tooShort: (aim) => `You made a start. Next time give yourself the other ${aim}.`,
    dropout: (aim) => `Give it a fresh battery: your next ${aim} deserves the credit!`,
    faded: (aim) => `So close! Start at ${aim} and you'll have plenty for the finish.`,
    effortTooHard: (aim) => `Love the fire! Hold it to ${aim} and bring the rest next time.`,
    easyTooHard: (aim) => `You've earned the easy parts. Enjoy them under ${aim}.`,
    tooLong: (aim) => `Hard to stop, isn't it? Keep the bonus time to ${aim} or less.`,
    uneven: (aim) => `The strength is there. Find your rhythm at ${aim} and stay with it.`,
    beatTarget: (aim) => `What a ride! Remember ${aim}, because you'll be back to beat it.`,
    onTarget: (aim) => `Nailed it! Aim for ${aim} next time too.`,
  },
};

export function feedbackFor(
  review: RideReview,
  personaId: PersonaId,
): Pick<ExecutionScore, 'summary' | 'feedback'> {
  const { kind, summary, fact, aim } = lessonOf(review);
  const caveats = review.efforts.some(({ isTooShortForHr }) => isTooShortForHr) ? [HR_CAVEAT] : [];
  return { summary, feedback: [fact, ADVICE[personaId][kind](aim), ...caveats].join(' ') };
}
