// Turns balanced rides into workouts, each with a note that the rider hasn't just read.
import type { PlanBrief } from '../coach';
import { noteTemplate } from '../notes/note-template';
import type { Occasion } from '../notes/voice';
import { prescribe } from '../prescribe';
import { isIntervalFamily } from '../sessions/interval-families';
import { demandOf } from '../sessions/set-choice';
import type { Session } from '../sessions/steps';
import type { DatedWorkout } from '../workout';
import { taperDays } from './outline';
import type { Ride } from './ride';

/** More than two weeks of riding. */
const NOTES_NOT_TO_REPEAT = 14;
const WORDINGS_TO_TRY = 24;

function progression(session: Session, previous?: Session): Occasion | null {
  if (!previous || !isIntervalFamily(session.family)) return null;
  const [now, before] = [demandOf(session), demandOf(previous)];
  if (now.pct > before.pct) return now.workMinutes > before.workMinutes ? null : 'harder';
  return now.workMinutes > before.workMinutes ? 'longer' : null;
}

function occasionOf(brief: PlanBrief, { day, session }: Ride, previous?: Session): Occasion {
  if (session.family === 'test') return 'checkpoint';
  if (day.isComeback) return 'comeback';
  if (brief.goal.kind === 'event' && day.daysToEnd <= taperDays(brief)) return 'taper';
  if (day.week.isRecovery) return 'recovery';
  if (day.week.phase === 'taper') return brief.goal.kind === 'event' ? 'peak' : 'closing';
  return progression(session, previous) ?? day.week.phase;
}

/** `rides` are in date order. */
export function annotate(brief: PlanBrief, rides: Ride[]): DatedWorkout[] {
  const ridden = brief.recentDays.flatMap((day) => day.workouts);
  const workouts = [...ridden];
  for (const ride of rides) {
    const { day, session } = ride;
    const ofFamily = workouts.filter(({ family }) => family === session.family);
    const occasion = occasionOf(brief, ride, ofFamily.at(-1));
    const wording = (skip: number): string =>
      noteTemplate(session, brief.personaId, occasion, ofFamily.length + skip);
    const recent = workouts.slice(-NOTES_NOT_TO_REPEAT).map((workout) => workout.noteTemplate);
    let skip = 0;
    while (skip < WORDINGS_TO_TRY && recent.includes(wording(skip))) skip++;
    const isKey = ride.isKey && (ride.isHard || (day.isLongDay && day.role !== 'test'));
    workouts.push(
      prescribe({ ...session, date: day.date, noteTemplate: wording(skip), isKey }, brief.calibration),
    );
  }
  return workouts.slice(ridden.length);
}
