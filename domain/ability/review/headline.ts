import { upperFirst } from 'es-toolkit';

import type { RecordMetric } from '../../records/metrics';
import type { PersonaId } from '../../rider';
import { ZONE_NAMES } from '../zone-names';
import {
  inTurn,
  keyRidesFallenShort,
  LOAD_SHARE,
  loadShare,
  missedKeyWorkouts,
  type ReviewFacts,
  type Week,
} from './week';

type Verdict = 'as_planned' | 'recovery' | 'over' | 'short' | 'tough';

const OPENERS: Record<PersonaId, Record<Verdict, string[]>> = {
  data: {
    as_planned: ['A strong week', 'A week on target', 'The numbers add up'],
    recovery: ['A light week, by design', 'A week to shed fatigue'],
    over: ['Well over the plan', 'A heavy week'],
    short: ['A week short of the plan', 'A partial week'],
    tough: ['A week at your limit', 'A hard week'],
  },
  polarized: {
    as_planned: ['A disciplined week', 'The work got done', 'An honest week'],
    recovery: ['A quiet week, as it should be', 'Easy, done properly'],
    over: ['More than was asked', 'A greedy week'],
    short: ['Some work left undone', 'A thin week'],
    tough: ['A week that fought back', 'A testing week'],
  },
  motivational: {
    as_planned: ['What a week', 'You showed up', 'One to be proud of'],
    recovery: ['A breather, well earned', 'A week to recharge'],
    over: ['There was no stopping you', 'A huge week'],
    short: ['Less than we planned', 'A quieter week'],
    tough: ['A tough one', 'A week that took guts'],
  },
};

const RECORD_WORDS: Record<RecordMetric, string> = {
  p20m: 'your best 20 minutes',
  p60m: 'your best hour',
  p5m: 'your best 5 minutes',
  longest: 'your longest ride',
  climb: 'your hilliest ride',
  p1m: 'your best minute',
  p5s: 'your best sprint',
};
/** The most telling first. */
export const RECORDS_IN_ORDER = Object.keys(RECORD_WORDS) as RecordMetric[];

/** Workouts that grow set a small record most weeks. */
const NOTABLE_RECORD = 1.02;

const NUMBERS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

function verdictOf(week: Week): Verdict {
  if (loadShare(week) > LOAD_SHARE.high) return 'over';
  if (keyRidesFallenShort(week).length > 0) return 'tough';
  if (week.isRecovery) return 'recovery';
  return loadShare(week) < LOAD_SHARE.low || missedKeyWorkouts(week).length > 0 ? 'short' : 'as_planned';
}

function highlightOf({ last, records, levels }: ReviewFacts): string | null {
  const gain = levels.find(({ before }) => before !== null);
  const event = last.events.findLast(({ date }) => last.rides.some((ride) => ride.date === date));
  if (event) return last.rides.length > 1 ? `${event.name} among them` : `it was ${event.name}`;
  const record = records.find(({ before, after }) => after >= before * NOTABLE_RECORD);
  if (record) return `${RECORD_WORDS[record.metric]} yet`;
  if (gain) return `a higher ${ZONE_NAMES[gain.zone]} level`;
  const keys = last.workouts.filter(({ isKey }) => isKey).length;
  const lapses = [...missedKeyWorkouts(last), ...keyRidesFallenShort(last), ...last.timeOff];
  if (keys === 0 || lapses.length > 0) return null;
  return keys === 1 ? 'the key workout done' : 'every key workout done';
}

function openerOf({ last, personaId }: ReviewFacts): string {
  if (last.timeOff.some(({ kind }) => kind === 'ill'))
    return inTurn(last, ['A week broken by illness', 'A week with illness in it']);
  if (last.workouts.length === 0) return inTurn(last, ['A week of your own', 'A week off the plan']);
  return inTurn(last, OPENERS[personaId][verdictOf(last)]);
}

export function headlineOf(facts: ReviewFacts): string {
  const { last } = facts;
  const count = last.rides.length;
  if (count === 0) {
    const reason = { ill: ', while you got well', away: ', while you were away', none: '' };
    return upperFirst(
      `${inTurn(last, ['no rides', 'a week off the bike'])}${reason[last.timeOff.at(0)?.kind ?? 'none']}.`,
    );
  }
  const highlight = highlightOf(facts);
  const link = ['short', 'tough'].includes(verdictOf(last)) && last.events.length === 0 ? 'but' : 'and';
  return `${openerOf(facts)}: ${NUMBERS[count] ?? count} ride${count === 1 ? '' : 's'}${highlight ? `, ${link} ${highlight}` : ''}.`;
}
