import type { ShownWorkout, WorkoutAction } from '@/lib/offline/workout-action';

export type SheetName = 'skip' | 'swap' | 'reschedule' | 'more' | 'resize' | 'send' | 'log' | 'day';

export interface ActionSheetProps {
  workout: ShownWorkout;
  /** Queues the action and closes the sheet. */
  onAction: (action: WorkoutAction) => void;
  /** Opens another sheet in this one's place. */
  onSwitch: (sheet: SheetName) => void;
  onClose: () => void;
}
