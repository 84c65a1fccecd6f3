import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';
import { queueAction } from '@/lib/offline/action-queue';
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
  const riderId = useAccount().id;
  const RequestedSheet = SHEETS[sheet];
  return (
    <RequestedSheet
      workout={workout}
      onClose={onClose}
      onAction={(action) => {
        queueAction(riderId, workout, action);
        onClose();
      }}
    />
  );
}
