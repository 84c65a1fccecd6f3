import { type ReactNode, useState } from 'react';

import { useQueueAction } from '@/hooks/use-actions';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { DaySheet } from '../day/day-sheet';
import { LogRideSheet } from '../log-ride-sheet';
import type { ActionSheetProps, SheetName } from './action-sheet-props';
import { MoreSheet } from './more-sheet';
import { RescheduleSheet } from './reschedule-sheet';
import { ResizeSheet } from './resize-sheet';
import { SendSheet } from './send-sheet';
import { SkipSheet } from './skip-sheet';
import { SwapSheet } from './swap-sheet';

const SHEETS: Record<SheetName, (props: ActionSheetProps) => ReactNode> = {
  skip: SkipSheet,
  swap: SwapSheet,
  reschedule: RescheduleSheet,
  more: MoreSheet,
  resize: ResizeSheet,
  send: SendSheet,
  log: ({ workout, onClose }) => <LogRideSheet date={workout.date} workout={workout} onClose={onClose} />,
  day: ({ workout, onClose }) => <DaySheet date={workout.date} onClose={onClose} />,
};

export interface SheetRequest {
  sheet: SheetName;
  workout: ShownWorkout;
}

export function WorkoutSheet({ sheet, workout, onClose }: SheetRequest & { onClose: () => void }): ReactNode {
  const queueAction = useQueueAction();
  const [shown, setShown] = useState(sheet);
  const ShownSheet = SHEETS[shown];
  return (
    <ShownSheet
      workout={workout}
      onClose={onClose}
      onSwitch={setShown}
      onAction={(action) => {
        queueAction(action);
        onClose();
      }}
    />
  );
}
