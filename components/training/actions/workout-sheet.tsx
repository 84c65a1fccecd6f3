import type { ReactNode } from 'react';

import { useQueueAction } from '@/hooks/use-actions';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { CompleteDialog } from './complete-dialog';
import { RescheduleSheet } from './reschedule-sheet';
import { SendSheet } from './send-sheet';
import { ShortenSheet } from './shorten-sheet';
import { SkipSheet } from './skip-sheet';
import { SwapSheet } from './swap-sheet';

const SHEETS = {
  skip: SkipSheet,
  swap: SwapSheet,
  reschedule: RescheduleSheet,
  shorten: ShortenSheet,
  send: SendSheet,
  complete: CompleteDialog,
};

export interface SheetRequest {
  sheet: keyof typeof SHEETS;
  workout: ShownWorkout;
}

export function WorkoutSheet({ sheet, workout, onClose }: SheetRequest & { onClose: () => void }): ReactNode {
  const queueAction = useQueueAction();
  const RequestedSheet = SHEETS[sheet];
  return (
    <RequestedSheet
      workout={workout}
      onClose={onClose}
      onAction={(action) => {
        queueAction(action);
        onClose();
      }}
    />
  );
}
