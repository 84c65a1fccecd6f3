import type { ShownWorkout, WorkoutAction } from '@/lib/offline/workout-action';

export interface ActionSheetProps {
  workout: ShownWorkout;
  /** Queues the action and closes the sheet. */
  onAction: (action: WorkoutAction) => void;
  onClose: () => void;
}
