// Puts a change into words, as of the day on which it is read.
import { dayName, type LocalDate, plusDays, WEEKDAY_NAMES } from '../calendar';
import type { Cause, CauseOf, Change, ChangeWords, DaySummary, Effect, HeldBecause } from '../plan/changes';
import { goalTable } from '../plan/goals';
import { PERSONAS } from '../plan/personas';
import { minutesText } from '../plan/warnings';
import type { Calibration } from '../plan/workout';
import { FEEL_WORDS } from '../ride/feel';
import type { DayAvailability, Goal, Thresholds } from '../rider';
import { build } from '../workouts/build';
import { scaledFactor } from './factor';

type Words = Pick<ChangeWords, 'title' | 'cause'> & Partial<ChangeWords>;
type DayName = (date: LocalDate) => string;
export type WordedChange = Pick<Change, 'cause' | 'words' | 'makeUp'>;

const KEPT = 'Past workouts, your progress and your own choices are kept.';

const HELD: Record<HeldBecause, (title: string | null) => string> = {
  missed: (title) => `you missed ${title}. Completing a hard workout will release it.`,
  fell_short: (title) =>
    `you fell short in ${title}. Holding the middle of the targets to the end of a workout like it will release it.`,
  very_hard: (title) =>
    `${title} was close to your limit. A workout like it with something to spare will release it.`,
  taper: () => 'you are tapering, and freshness matters more now. Raises resume after your event.',
  tested: () =>
    'they already match the threshold that you have shown. A full hard workout that feels easy, or a stronger test, will release it.',
  untested: () => 'they have risen as far as scores alone can take them. A test will show where they belong.',
  unrideable: () =>
    'some of your coming intervals would be too hard to finish. It follows once those are behind you.',
};

function spanName(from: LocalDate, to: LocalDate): string {
  return from === to ? `on ${dayName(from)}` : `from ${dayName(from)} to ${dayName(to)}`;
}

function goalName(goal: Goal): string {
  return goal.kind === 'event' ? goal.eventName : `${goalTable(goal).name} focus`;
}

function weekLine(availability: DayAvailability[]): string {
  return availability
    .toSorted((a, b) => (a.weekday || 7) - (b.weekday || 7))
    .map(
      ({ weekday, minutes, isGroupRide }) =>
        `${WEEKDAY_NAMES[weekday].slice(0, 3)} ${minutesText(minutes)}${isGroupRide ? ' (group ride)' : ''}`,
    )
    .join(', ');
}

function thresholdLine({ ftpW, thresholdHr, maxHr }: Thresholds): string {
  if (ftpW !== null) return `FTP ${ftpW} W`;
  return `Threshold ${thresholdHr} bpm${maxHr === null ? '' : `, maximum ${maxHr}`}`;
}

function targetsLine({ ftpW }: Calibration, factor: number): string {
  return `Targets at ${Math.round(factor * 100)}%${ftpW === null ? '' : `: threshold work at ${Math.round(ftpW * factor)} W`}`;
}

function targetWords({ ratio, before, scores }: CauseOf<'targets'>): Words {
  const factor = scaledFactor(before.factor, ratio);
  const scored = `You scored ${new Intl.ListFormat('en-GB').format(scores.map(String))} within 14 days.`;
  const verdict = ratio > 1 ? 'You are ready for more.' : 'Lower targets will let you finish the work.';
  return {
    madeBy: scores.length > 0 ? 'coach' : 'rider',
    title: `Targets ${ratio > 1 ? 'raised' : 'lowered'} by ${Math.max(1, Math.round(Math.abs(factor / before.factor - 1) * 100))}%`,
    cause:
      scores.length > 0
        ? `${scored} ${verdict}`
        : 'Three hard workouts fell short, and you agreed to lower your targets.',
    before: targetsLine(before, before.factor),
    after: targetsLine(before, factor),
  };
}

function coachingWords({ change, goal, personaId }: CauseOf<'coaching'>): Words {
  if (change === 'next_plan')
    return {
      title: `New plan: ${goalName(goal)}`,
      cause: 'It follows on from your last plan, and your levels carry over.',
    };
  if (change === 'goal')
    return { title: `New goal: ${goalName(goal)}`, cause: `You changed your goal. ${KEPT}` };
  if (change === 'persona')
    return { title: `New coach: ${PERSONAS[personaId].name}`, cause: `You changed your coach. ${KEPT}` };
  return { title: 'Plan rebuilt', cause: `You asked for a fresh plan. ${KEPT}` };
}

function dayWords({ date, minutes, isGroupRide }: CauseOf<'day'>, day: DayName): Words {
  const cause = 'You changed that one day. Your usual week stays as it is.';
  if (minutes === 0) return { title: `${day(date)} is a day off`, cause };
  return {
    title: `${minutesText(minutes)} ${isGroupRide ? 'group ride ' : 'to ride '}on ${day(date)}`,
    cause,
  };
}

function coachWords(title: string, cause: string): Words {
  return { madeBy: 'coach', title, cause };
}

function ridesWords({ from, to, isForSafety, areGone }: CauseOf<'rides'>): Words {
  const span = spanName(from, to);
  if (areGone) return coachWords('Plan adjusted', `You no longer have a ride ${span}.`);
  // Riding less can call for this too, since it makes the step up to the next days steeper.
  return isForSafety
    ? coachWords(
        'Plan eased after your riding',
        `Your load ${span} was not what the plan expected, so the coming days ease to stay safe.`,
      )
    : coachWords('Plan adjusted to your riding', `Your next workouts follow from how you rode ${span}.`);
}

function wordsOf(cause: Cause, day: DayName): Words {
  switch (cause.kind) {
    case 'add':
      return { title: `${cause.title} added`, cause: `You added it to ${day(cause.date)}.` };
    case 'skip':
      return {
        title: `${cause.title} skipped`,
        cause: `It was planned for ${day(cause.date)}, and you skipped it${cause.reason ? ` (${cause.reason})` : ''}.`,
      };
    case 'move':
      return {
        title: `${cause.title} moved to ${day(cause.to)}`,
        cause: `You moved it from ${day(cause.date)}.`,
      };
    case 'swap':
      return {
        title: `${cause.title} swapped for ${build(cause.recipe).title}`,
        cause: 'You chose another workout.',
      };
    case 'resize':
      return {
        title: `${cause.title} refitted to ${minutesText(cause.minutes)}`,
        cause: 'You changed its length.',
      };
    case 'ease':
      return {
        title: `${cause.title} ${cause.legs === 'sore' ? 'gives way to a recovery spin' : 'made easier'}`,
        cause: `Your legs were ${cause.legs}.`,
      };
    case 'complete':
      return {
        title: `${cause.title} marked as done`,
        cause: 'You rode it without a recording, so the plan takes it as ridden to target.',
      };
    case 'day':
      return dayWords(cause, day);
    case 'time_off':
      return cause.reason === 'ill'
        ? {
            title: `Unwell ${spanName(cause.from, cause.to)}`,
            cause: 'Rest comes first. Nothing is made up, and your first days back are easy.',
          }
        : {
            title: `Away ${spanName(cause.from, cause.to)}`,
            cause:
              'The coach plans nothing on those days, and picks up from the fitness that you come back with.',
          };
    case 'time_off_ended':
      return {
        title: 'Time off ended early',
        cause: `You are no longer ${cause.reason} ${spanName(cause.from, cause.to)}.`,
      };
    case 'recovery_week':
      return {
        title: 'An early recovery week',
        cause: `Your legs needed it, so the coach's workouts are light ${spanName(cause.from, cause.to)}.`,
      };
    case 'availability':
      return {
        title: 'Plan refitted to your week',
        cause: `You changed your training days. ${KEPT}`,
        before: weekLine(cause.before),
        after: weekLine(cause.after),
      };
    case 'coaching':
      return coachingWords(cause);
    case 'profile':
      return {
        title: 'Plan rewritten for your profile',
        cause: `You train at ${cause.level} level, by ${cause.ridesBy}. ${KEPT}`,
      };
    case 'thresholds':
      if (cause.source === 'test' && thresholdLine(cause.before) === thresholdLine(cause.after))
        return coachWords(
          'Targets back at 100%',
          'Your test says more than your scores did, so earlier raises and cuts no longer apply.',
        );
      return {
        title: `Targets follow your new ${cause.after.ftpW === null ? 'heart rates' : 'FTP'}`,
        cause: 'Workouts still to be ridden use the new figure.',
        before: thresholdLine(cause.before),
        after: thresholdLine(cause.after),
      };
    case 'event': {
      const around = cause.action === 'removed' ? 'are planned without it' : 'are planned with it in mind';
      return {
        title: `${cause.name} ${cause.action}`,
        cause: `The days around ${dayName(cause.date)} ${around}.`,
      };
    }
    case 'targets':
      return targetWords(cause);
    case 'raise_held':
      return coachWords(
        'A raise is waiting',
        `Three scores over 90 would raise your targets, but ${HELD[cause.because](cause.title)}`,
      );
    case 'missed':
      return coachWords(
        `${cause.title} was missed`,
        `No ride matched this key workout on ${dayName(cause.date)}.`,
      );
    case 'restart':
      return coachWords(
        'Your plan restarts gently',
        `No ride had arrived for two weeks or more, so the coach plans nothing hard before ${dayName(plusDays(cause.to, 1))}.`,
      );
    case 'history':
      return coachWords(
        'Plan rebuilt from your rides',
        `Your earlier rides put your fitness at about ${cause.ctl}, so the plan starts from there.`,
      );
    case 'rating':
      return coachWords(
        'Plan adjusted to how it felt',
        `You said that ${cause.rideName} felt ${FEEL_WORDS[cause.feel].toLowerCase()}.`,
      );
    case 'rides':
      return ridesWords(cause);
    case 'model_weeks':
      return coachWords(
        'Your next weeks are written',
        `The language-model coach wrote the days ${spanName(cause.from, cause.to)}.`,
      );
    case 'new_day':
    case 'undo':
    case 'worded':
      return cause.kind === 'new_day' && cause.isForSafety
        ? coachWords(
            'Plan eased',
            'From the fitness that you have now, the coming days would have been too big a step.',
          )
        : coachWords('Plan adjusted', 'Your next workouts follow from what you have ridden so far.');
  }
}

export function changeWords({ cause, words, makeUp }: WordedChange, today: LocalDate): ChangeWords {
  const day: DayName = (date) => dayName(date, today);
  if (words) return words;
  const worded: ChangeWords = { madeBy: 'rider', before: '', after: '', ...wordsOf(cause, day) };
  if (!makeUp) return worded;
  if (makeUp === 'none') {
    const instead =
      'No day in the week after it can safely take it, so the next workout of its kind picks up where you left off.';
    return { ...worded, cause: `${worded.cause} ${instead}` };
  }
  // A weekday alone would name the very day that it was lost on.
  const makeUpDay = 'date' in cause && makeUp === plusDays(cause.date, 7) ? dayName(makeUp) : day(makeUp);
  if (cause.kind === 'missed') return { ...worded, title: `${cause.title} moved to ${makeUpDay}` };
  return { ...worded, cause: `${worded.cause} It is a key workout, so it moves to ${makeUpDay}.` };
}

function summaryLine({ title, sec }: DaySummary): string {
  return `${title}, ${minutesText(sec / 60)}`;
}

export function effectWords(
  { date, before, after, eventName }: Effect,
  today?: LocalDate,
): { headline: string; detail: string } {
  const day = dayName(date, today);
  if (!before || !after) {
    return after
      ? { headline: `${day} gets a workout`, detail: summaryLine(after) }
      : {
          headline: `${day} is ${eventName ?? 'clear'}`,
          detail: `Was ${before ? summaryLine(before) : 'clear'}`,
        };
  }
  if (before.title === after.title && before.sec !== after.sec)
    return {
      headline: `${day} ${minutesText(before.sec / 60)} → ${minutesText(after.sec / 60)}`,
      detail: after.title,
    };
  const verb = before.isHard === after.isHard ? 'changes' : `becomes ${after.isHard ? 'hard' : 'easy'}`;
  const was = before.title === after.title ? '' : `${before.title} → `;
  return { headline: `${day} ${verb}`, detail: was + summaryLine(after) };
}
