import { hash } from 'node:crypto';

import { getTableColumns } from 'drizzle-orm';
import { differenceBy, omit, sortBy, unionBy } from 'es-toolkit';

import { type Ability, abilityOf } from '@/domain/ability/ability';
import { EVIDENCE_DAYS, WITHOUT_DIFFICULTY } from '@/domain/ability/evidence';
import { estimateOn, type FtpEstimate, weeklyEstimates } from '@/domain/ability/ftp-estimate';
import { detectedFtp, type OfferEvidence, openOffer } from '@/domain/ability/open-offer';
import { abilityReport } from '@/domain/ability/report';
import { earliestOf, type LocalDate, plusDays } from '@/domain/calendar';
import { periodsChanged } from '@/domain/load/thresholds';
import type { PlanState } from '@/domain/planner/state';
import { timeOffOf } from '@/domain/planner/time-off';

import { oncePerConnection } from '../db/database';
import { placeholdersFor } from '../db/placeholders';
import { abilities } from '../db/schema/ability';
import type { RiderScope } from '../riders/rider-scope';
import { type EvidenceRead, readEvidence, readStandingAbility, type StoredAbility } from './evidence';

/** The weeks before the earliest change stand. Only a change older than all that are stored replays every ride. */
async function replayEstimates(
  { tx, riderId, today }: RiderScope,
  { evidence: { thresholdEntries }, replayRides, firstRideDate, stored }: EvidenceRead,
  changedOn: LocalDate,
): Promise<FtpEstimate[]> {
  if (!firstRideDate) return [];
  const ftpChangedOn = periodsChanged(stored?.thresholdEntries ?? [], thresholdEntries, 'ftp').map(
    ({ from }) => from ?? firstRideDate,
  );
  const earliest = earliestOf(changedOn, stored?.date ?? today, ...ftpChangedOn);
  const canCarryOn = stored !== null && earliest > plusDays(stored.date, 7 - EVIDENCE_DAYS);
  const from = canCarryOn ? earliest : firstRideDate;
  const kept = canCarryOn ? stored.weeklyEstimates.filter(({ date }) => date < from) : [];

  const rides = from < changedOn ? (await readEvidence(tx, riderId, today, from)).replayRides : replayRides;
  const oldest = plusDays(today, -EVIDENCE_DAYS);
  return weeklyEstimates({ from, firstRideDate, today }, kept, { rides, thresholdEntries }).filter(
    ({ date }) => date >= oldest,
  );
}

/** The plan is saved only after the model has shaped it, so its newest facts are laid over those that were read. */
function withPlanFacts(evidence: OfferEvidence, plan: PlanState): OfferEvidence {
  const notDone = plan.workouts.filter(({ status }) => status !== 'done');
  const byHand = plan.workouts
    .filter(({ isDoneByHand, family }) => isDoneByHand && !WITHOUT_DIFFICULTY.includes(family))
    .map((workout) => ({ ...workout, effortSec: 0, timeShare: 1, score: null, feel: null }));
  const done = unionBy(
    differenceBy(evidence.workouts, notDone, ({ id }) => id),
    byHand,
    ({ id }) => id,
  );
  return {
    ...evidence,
    calibration: plan.thresholds,
    illnesses: timeOffOf(plan.changes).filter(({ kind }) => kind === 'ill'),
    workouts: sortBy(done, ['date']),
  };
}

function fingerprintOf(plan: PlanState): string {
  const { today, level, thresholds, changes, workouts } = plan;
  const done = workouts.filter(({ status }) => status === 'done').map(({ id, date }) => id + date);
  const facts = [today, level, thresholds, timeOffOf(changes), done.sort()];
  return hash('md5', JSON.stringify(facts), 'base64');
}

const saveAbility = oncePerConnection((db) => {
  const row = placeholdersFor(omit(getTableColumns(abilities), ['reviewedWeek']));
  return db
    .insert(abilities)
    .values(row)
    .onConflictDoUpdate({ target: abilities.userId, set: omit(row, ['userId']) })
    .prepare('save_ability');
});

/** `changedDates` are the days whose rides have changed, or have been matched again. */
export async function rebuildAbility(
  scope: RiderScope,
  plan: PlanState,
  changedDates: LocalDate[],
): Promise<Ability> {
  const { tx, riderId, today } = scope;
  const fingerprint = fingerprintOf(plan);
  const mayStand = changedDates.length === 0 && plan.memory.plannedOn === today;
  const standing = mayStand && (await readStandingAbility(tx, riderId, fingerprint));
  if (standing) return standing;

  const changedOn = earliestOf(plusDays(today, -1), ...changedDates);
  const read = await readEvidence(tx, riderId, today, changedOn);
  const evidence = withPlanFacts(read.evidence, plan);

  const ability = abilityOf(evidence);
  const weekly = await replayEstimates(scope, read, changedOn);
  const estimate = estimateOn(today, weekly, evidence);
  const row: StoredAbility = {
    date: today,
    thresholdEntries: evidence.thresholdEntries,
    weeklyEstimates: weekly,
    fingerprint,
    ability,
    report: abilityReport(ability, estimate ? [...weekly, estimate] : weekly, evidence),
    offer: openOffer(evidence, estimate),
    detectedFtp: detectedFtp(evidence),
  };
  await saveAbility(tx).execute({ ...row, userId: riderId });
  return ability;
}
