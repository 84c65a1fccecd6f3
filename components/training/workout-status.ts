import type { StatusLook } from '@/components/ui/status-mark';
import type { Workout } from '@/contract/workouts';
import type { WorkoutStatus } from '@/domain/plan/workout';
import { joinFacts } from '@/lib/format/facts';

export const STATUS_LOOKS: Record<WorkoutStatus, StatusLook> = {
  planned: { label: 'Planned', icon: 'ellipse-outline', tone: 'soft' },
  done: { label: 'Done', icon: 'checkmark-circle', tone: 'good' },
  skipped: { label: 'Skipped', icon: 'play-skip-forward', tone: 'muted' },
  missed: { label: 'Missed', icon: 'close-circle', tone: 'bad' },
};

const PARTLY_DONE_LOOK: StatusLook = { label: 'Partly done', icon: 'contrast-outline', tone: 'caution' };

export const RIDE_LOOK: StatusLook = { label: 'Your ride', icon: 'bicycle-outline', tone: 'good' };

export const PENDING_LOOK: StatusLook = {
  label: 'Waiting to sync',
  icon: 'cloud-upload-outline',
  tone: 'caution',
};

/** Under this, the work was ridden far from its targets. */
const FAIR_SCORE = 60;

/** A ride that skipped the work, or rode it far off target, never reads as a good one. */
function lookOf({ status, ride }: Workout): StatusLook {
  if (ride && !ride.didTheWork) return PARTLY_DONE_LOOK;
  const isOffTarget = (ride?.score ?? FAIR_SCORE) < FAIR_SCORE;
  return isOffTarget ? { ...STATUS_LOOKS.done, tone: 'soft' } : STATUS_LOOKS[status];
}

export function statusLook(workout: Workout): StatusLook {
  const look = lookOf(workout);
  return { ...look, label: joinFacts(look.label, workout.ride?.score?.toString()) };
}
