import type { StatusLook } from '@/components/ui/status-mark';
import type { Workout } from '@/contract/workouts';
import type { WorkoutStatus } from '@/domain/plan/workout';
import { joinFacts } from '@/lib/format/facts';

const STATUS_LOOKS: Record<WorkoutStatus, StatusLook> = {
  planned: { label: 'Planned', icon: 'ellipse-outline', tone: 'soft' },
  done: { label: 'Done', icon: 'checkmark-circle', tone: 'good' },
  skipped: { label: 'Skipped', icon: 'play-skip-forward', tone: 'muted' },
  missed: { label: 'Missed', icon: 'close-circle', tone: 'bad' },
};

const PARTLY_DONE_LOOK: StatusLook = { label: 'Partly done', icon: 'contrast-outline', tone: 'caution' };

export const PENDING_LOOK: StatusLook = {
  label: 'Waiting to sync',
  icon: 'cloud-upload-outline',
  tone: 'caution',
};

/** A ride that skipped the work never reads as a good one, whatever its score. */
export function statusLook({ status, ride }: Workout): StatusLook {
  const look = ride && !ride.didTheWork ? PARTLY_DONE_LOOK : STATUS_LOOKS[status];
  return { ...look, label: joinFacts(look.label, ride?.score?.toString()) };
}
