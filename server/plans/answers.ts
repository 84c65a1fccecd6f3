// What the rider says when the coach asks: how their legs are, and whether to take an offer.
import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { daysBetween, type LocalDate } from '@/domain/calendar';
import { inForce, type Legs, type OfferKind } from '@/domain/plan/changes';
import { proposals } from '@/domain/planner/offers';
import type { Memory } from '@/domain/planner/state';

import { adaptations } from '../db/schema/plans';
import { ApiError } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';
import { loadPlan } from './load-plan';

async function remember({ tx, riderId }: RiderScope, memory: Memory): Promise<void> {
  await tx.update(adaptations).set({ memory }).where(eq(adaptations.userId, riderId));
}

/** Another answer on the same day takes back whatever the first one led to. */
export async function answerLegs(scope: RiderScope, date: LocalDate, legs: Legs): Promise<void> {
  // A phone that has flown east can be a day ahead.
  if (daysBetween(scope.today, date) > 1) throw new ApiError('invalid_input', 'That day is still to come.');
  const { memory, changes } = (await loadPlan(scope)).state;
  if (memory.legs[date] === legs) return;
  const answeredOn = omit(memory.answeredOn, ['easier_today', 'easy_day']);
  await remember(scope, { ...memory, legs: { ...memory.legs, [date]: legs }, answeredOn });
  for (const { id, cause, undoUntil } of inForce(changes, 'ease')) {
    if (cause.date === date && (undoUntil ?? '') >= scope.today)
      scope.causes.push({ kind: 'undo', changeId: id });
  }
}

/** Safe to send twice. */
export async function answerOffer(
  scope: RiderScope,
  kind: OfferKind,
  { accept, madeOn = scope.today }: { accept: boolean; madeOn?: LocalDate },
): Promise<void> {
  const { state } = await loadPlan(scope);
  const { memory, outlook, today } = state;
  // An offer about one day's workout lapses with that day.
  const hasLapsed = madeOn < today && (kind === 'easier_today' || kind === 'easy_day');
  if (hasLapsed || !outlook?.offers.some((offer) => offer.kind === kind)) {
    if (accept && memory.answeredOn[kind] !== today)
      throw new ApiError('not_offered', 'That offer is no longer open.');
    return;
  }
  await remember(scope, { ...memory, answeredOn: { ...memory.answeredOn, [kind]: today } });
  const cause = proposals(state).find((proposal) => proposal.kind === kind)?.cause;
  if (accept && cause) scope.causes.push(cause);
}
