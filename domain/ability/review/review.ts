import { sortBy, sumBy } from 'es-toolkit';

import { datesThrough, type LocalDate, plusDays } from '../../calendar';
import { plannedOnce } from '../../planner/progress';
import { type Focus, focusOf } from './focus';
import { headlineOf, RECORDS_IN_ORDER } from './headline';
import { dayName, type ReviewFacts, type Week, type WeekWorkout } from './week';

interface Load {
  sec: number;
  tss: number;
}

export interface Review extends Pick<ReviewFacts, 'personaId' | 'records' | 'levels'> {
  monday: LocalDate;
  headline: string;
  days: { date: LocalDate; ridden: Load; planned: Load }[];
  focus: Focus;
  ahead: { workouts: number; sec: number; text: string };
}

function plannedLoad(workouts: WeekWorkout[]): Load {
  return {
    sec: sumBy(workouts, ({ plannedSec }) => plannedSec),
    tss: sumBy(workouts, ({ plannedTss }) => plannedTss),
  };
}

function daysOf({ monday, rides, workouts }: Week): Review['days'] {
  return datesThrough(monday, plusDays(monday, 6)).map((date) => {
    const ridden = rides.filter((ride) => ride.date === date);
    return {
      date,
      ridden: { sec: sumBy(ridden, ({ durationSec }) => durationSec), tss: sumBy(ridden, ({ tss }) => tss) },
      planned: plannedLoad(plannedOnce(workouts).filter((workout) => workout.date === date)),
    };
  });
}

function aheadOf({ current, today, hasPlanEnded }: ReviewFacts): Review['ahead'] {
  const coming = current.workouts.filter(({ date, status }) => date >= today && status === 'planned');
  const highlights = [
    ...coming.filter(({ isKey }) => isKey).map(({ date, title }) => ({ date, name: title })),
    ...current.events.filter(({ date }) => date >= today),
  ];
  const sentences = sortBy(highlights, ['date']).map(
    (day) => `${day.date === today ? 'Today' : dayName(day)}: ${day.name}.`,
  );
  if (hasPlanEnded) sentences.push('Your plan has ended. You can start the next one from Today.');
  else if (current.isRecovery && coming.length > 0)
    sentences.unshift('This is a recovery week, lighter on purpose.');
  else if (coming.length > 0 && highlights.length === 0)
    sentences.push('None of it is key, so move it as you need.');
  return { workouts: coming.length, sec: plannedLoad(coming).sec, text: sentences.join(' ') };
}

export function reviewOf(given: ReviewFacts): Review {
  const records = sortBy(given.records, [({ metric }) => RECORDS_IN_ORDER.indexOf(metric)]);
  const facts = { ...given, records };
  return {
    monday: facts.last.monday,
    personaId: facts.personaId,
    headline: headlineOf(facts),
    days: daysOf(facts.last),
    records,
    levels: facts.levels,
    focus: focusOf(facts),
    ahead: aheadOf(facts),
  };
}
