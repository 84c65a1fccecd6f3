// Each read is one statement, so that a plan being replaced is never seen half old and half new.
import { and, between, eq, getTableColumns, gte, type SQL, sql } from 'drizzle-orm';
import { groupBy, omit, pick, uniqBy } from 'es-toolkit';

import { type Calendar, CALENDAR_DAYS, type Plan, type Season, type TimeOffEntry } from '@/contract/plans';
import { daysBetween, earliestOf, type LocalDate, mondayOf } from '@/domain/calendar';
import { intensityMix } from '@/domain/plan/intensity';
import type { Violation } from '@/domain/plan/safety';
import { warningText } from '@/domain/plan/warnings';
import { type CountedWorkout, plannedOnce, progressOf } from '@/domain/planner/progress';
import type { Outlook, Plan as StoredSeason } from '@/domain/planner/state';

import { type Database, oncePerDatabase } from '../db/database';
import { jsonRows } from '../db/json-select';
import { adaptations, plans, timeOff, workouts } from '../db/schema/plans';
import { ONE_ROW, type Subqueries, subquery } from '../db/subquery';
import { ApiError } from '../http/api-error';
import { ridesBetween } from '../rides/ride-list';
import { countedWorkouts, shownWorkouts } from '../workouts/shown-workouts';
import { setDaysBetween } from './changes';
import { currentVersions, isCurrentPlanOf, planHead, type PlanVersion } from './plan-head';
import { timeOffFields } from './schedule';

interface SeasonPart {
  versions: PlanVersion[];
  seasons: Pick<StoredSeason, 'outline' | 'assumed' | 'modelWroteThrough'>[];
  tradeOffs: string[];
  warnings: Violation[];
  timeOff: TimeOffEntry[];
}

const riderId = sql.placeholder('riderId');
const planStart = subquery
  .select({ start: plans.start })
  .from(plans)
  .where(isCurrentPlanOf(riderId))
  .orderBy(plans.version)
  .limit(1);

function fromOutlook<Field extends 'tradeOffs' | 'warnings'>(field: Field): SQL<Outlook[Field]> {
  const value = sql`coalesce(${adaptations.outlook} -> ${field}::text, '[]')`;
  return sql`${subquery.select({ value }).from(adaptations).where(eq(adaptations.userId, riderId))}`;
}

function seasonPart(): Subqueries<SeasonPart> {
  return {
    versions: currentVersions(riderId),
    seasons: jsonRows(
      subquery
        .select(pick(getTableColumns(plans), ['outline', 'assumed', 'modelWroteThrough']))
        .from(plans)
        .where(isCurrentPlanOf(riderId))
        .orderBy(plans.version),
    ),
    tradeOffs: fromOutlook('tradeOffs'),
    warnings: fromOutlook('warnings'),
    timeOff: jsonRows(
      subquery
        .select(timeOffFields)
        .from(timeOff)
        .where(and(eq(timeOff.userId, riderId), gte(timeOff.to, planStart)))
        .orderBy(timeOff.from),
    ),
  };
}

const seasonStatement = oncePerDatabase((db) =>
  db
    .select({ ...seasonPart(), workouts: countedWorkouts(riderId, gte(workouts.date, planStart)) })
    .from(ONE_ROW)
    .prepare('season'),
);
const planStatement = oncePerDatabase((db) =>
  db
    .select({ ...seasonPart(), workouts: shownWorkouts(riderId, gte(workouts.date, planStart)) })
    .from(ONE_ROW)
    .prepare('plan'),
);
const calendarStatement = oncePerDatabase((db) => {
  const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];
  return db
    .select({
      workouts: shownWorkouts(riderId, between(workouts.date, from, to)),
      rides: ridesBetween(riderId, from, to),
      setDays: setDaysBetween(riderId, from, to),
      warnings: fromOutlook('warnings'),
    })
    .from(ONE_ROW)
    .prepare('calendar');
});

/** A rider who has once been told that a workout overruns its day knows their own time best. */
function isLasting({ rule }: Violation): boolean {
  return rule !== 'day_minutes';
}

function seasonOf(part: SeasonPart, counted: CountedWorkout[], today: LocalDate): Season {
  const head = planHead(part.versions);
  const [{ outline, assumed, modelWroteThrough }] = part.seasons;
  const byWeek = groupBy(counted, ({ date }) => mondayOf(date));
  const loadOf = (some: CountedWorkout[] = []): Pick<Season, 'plannedTss' | 'completedTss'> =>
    pick(progressOf(some), ['plannedTss', 'completedTss']);
  return {
    ...head,
    ...loadOf(counted),
    writtenBy: (modelWroteThrough ?? '') >= earliestOf(today, head.end) ? 'model' : 'built_in',
    assumedCtl: assumed.ctl,
    tradeOffs: [
      ...part.tradeOffs,
      ...uniqBy(part.warnings.filter(isLasting), ({ rule }) => rule).map(warningText),
    ],
    weeks: outline.map((week) => ({ ...omit(week, ['isDue']), ...loadOf(byWeek[week.monday]) })),
    timeOff: part.timeOff,
  };
}

export async function readSeason(db: Database, id: string, today: LocalDate): Promise<Season> {
  const [part] = await seasonStatement(db).execute({ riderId: id });
  return seasonOf(part, part.workouts, today);
}

export async function readPlan(db: Database, id: string, today: LocalDate): Promise<Plan> {
  const [part] = await planStatement(db).execute({ riderId: id });
  const season = seasonOf(part, part.workouts, today);
  const byWeek = groupBy(plannedOnce(part.workouts), ({ date }) => mondayOf(date));
  const weeks = season.weeks.map((week) => ({
    ...week,
    ...intensityMix((byWeek[week.monday] ?? []).flatMap(({ steps }) => steps)),
  }));
  return { ...season, weeks, workouts: part.workouts };
}

export async function readCalendar(
  db: Database,
  id: string,
  { from, to }: { from: LocalDate; to: LocalDate },
): Promise<Calendar> {
  if (from > to || daysBetween(from, to) >= CALENDAR_DAYS)
    throw new ApiError('invalid_input', `Ask for 1 to ${CALENDAR_DAYS} days, the earlier date first.`);
  const [{ warnings, ...calendar }] = await calendarStatement(db).execute({ riderId: id, from, to });
  const inView = warnings.filter((warning) => isLasting(warning) && warning.to >= from && warning.to <= to);
  return {
    ...calendar,
    warnings: uniqBy(inView, (warning) => `${warning.rule} ${mondayOf(warning.to)}`).map((warning) => ({
      date: warning.to,
      message: warningText(warning),
    })),
  };
}
