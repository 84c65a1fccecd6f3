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
  const isLonger = now.workMinutes > before.workMinutes;
  if (now.pct > before.pct) return isLonger ? null : 'harder';
  return isLonger ? 'longer' : null;
}

function occasionOf(brief: PlanBrief, { day, session }: Ride, previous?: Session): Occasion {
  if (session.family === 'test') return 'checkpoint';
  if (day.isComeback) return 'comeback';
  if (brief.goal.kind === 'event' && day.daysToEnd <= taperDays(brief)) return 'taper';
  if (day.week.isRecovery) return 'recovery';
  if (day.week.phase === 'taper') return brief.goal.kind === 'event' ? 'peak' : 'closing';
  return progression(session, previous) ?? day.week.phase;
}

/** The first wording from `turn` on that isn't among `recent`. */
function freshWording(wording: (turn: number) => string, turn: number, recent: string[]): string {
  for (let skip = 0; skip < WORDINGS_TO_TRY; skip++) {
    const note = wording(turn + skip);
    if (!recent.includes(note)) return note;
  }
  return wording(turn);
}

/** `rides` are in date order. */
export function annotate(brief: PlanBrief, rides: Ride[]): DatedWorkout[] {
  const ridden = brief.recentDays.flatMap((day) => day.workouts);
  const sessions: Session[] = [...ridden];
  const notes = ridden.map((workout) => workout.noteTemplate);

  return rides.map((ride) => {
    const { day, session } = ride;
    const earlier = sessions.filter(({ family }) => family === session.family);
    const occasion = occasionOf(brief, ride, earlier.at(-1));
    const wording = (turn: number): string =>
      noteTemplate(session, brief.personaId, occasion, { topic: turn, occasion: notes.length });
    const note = freshWording(wording, earlier.length, notes.slice(-NOTES_NOT_TO_REPEAT));
    sessions.push(session);
    notes.push(note);
    const isKey = ride.isKey && (ride.isHard || (day.isLongDay && day.role !== 'test'));
    return prescribe({ date: day.date, noteTemplate: note, isKey, ...session }, brief.calibration);
  });
}
