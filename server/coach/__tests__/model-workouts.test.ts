import { describe, expect, it } from 'vitest';

import { aPlanRider, dayOf } from '@/test/builders/plan-rider';

import type { ModelWorkout } from '../model-answer';
import { draftFrom } from '../model-workouts';

const SET = { repeats: 2, effortSec: 900, restSec: 300, pct: 98 };
const NOTE = 'Threshold work lifts your VO2 max too, and now is the time. Hold {main}.';
const SOUND: ModelWorkout = { day: 1, family: 'threshold', minutes: 60, set: SET, note: NOTE };

const { state } = aPlanRider();

function read(...workouts: ModelWorkout[]) {
  const recipe = { family: 'threshold' as const, minutes: 60, set: { ...SET, repeats: 3, effortSec: 600 } };
  return draftFrom({ workouts }, state, [{ date: dayOf(1), slot: null, recipe }]);
}

function objection(text: string) {
  return expect.objectContaining({ objections: [expect.stringContaining(text)] });
}

describe("reading a model's answer", () => {
  it('keeps its set and its note', () => {
    expect(read(SOUND)).toMatchObject([
      { recipe: { family: 'threshold', minutes: 60, set: SET }, note: NOTE },
    ]);
  });

  it.each<[string, Partial<ModelWorkout>, string]>([
    ['watts of its own', { note: `${NOTE} That is 300 W.` }, 'no number'],
    ['a count in words', { note: `${NOTE} Ride all five efforts.` }, 'no number'],
    ['a named day', { note: `${NOTE} Rest on Friday.` }, 'no day'],
    ['no target', { note: NOTE.replace('{main}', 'on') }, '{main}'],
    ['an essay for a note', { note: NOTE.repeat(5) }, 'characters'],
    ['a control character', { note: `${NOTE}\u0000` }, 'one line'],
    ['threshold work at tempo pace', { set: { ...SET, pct: 80 } }, 'rules for threshold'],
    ['a set too long for its minutes', { minutes: 45 }, 'rules for threshold'],
    ['a set in a recovery ride', { family: 'recovery' }, 'rules for recovery'],
    ['the wrong day', { day: 2 }, 'exactly one workout for day 1'],
    ['hardly any load', { family: 'recovery', minutes: 20, set: null }, 'far less load'],
  ])('objects to %s', (_, change, reason) => {
    expect(() => read({ ...SOUND, ...change })).toThrow(objection(reason));
  });

  it('objects to two workouts on one day', () => {
    expect(() => read(SOUND, SOUND)).toThrow(objection('exactly one'));
  });
});
