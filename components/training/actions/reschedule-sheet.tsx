import { type ReactNode, useState } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import type { LocalDate } from '@/domain/calendar';
import { useAccount } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { usePlan } from '@/hooks/use-plan';
import { formatDate, formatDay } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { reschedule } from '@/lib/offline/workout-action';
import { showToast } from '@/lib/toast';

import type { ActionSheetProps } from './action-sheet-props';
import { DayPicker, PickedDay } from './day-picker';

export function RescheduleSheet({ workout, onAction, onClose }: ActionSheetProps): ReactNode {
  const plan = usePlan();
  const { availability } = useAccount();
  const today = useCurrentDate();
  const [picked, setPicked] = useState<LocalDate | null>(null);
  const move = plan.data && { workout, plan: plan.data, availability, today };

  function moveTo(date: LocalDate): void {
    onAction(reschedule(workout, date));
    showToast(`${workout.title} moved to ${formatDate(date, 'longWithWeekday')}.`);
  }

  return (
    <Sheet
      title="Move to another day"
      subtitle={joinFacts(workout.title, formatDay(workout.date, today))}
      onClose={onClose}
      footer={move && picked && <PickedDay move={move} date={picked} onMove={moveTo} />}
    >
      <QueryView query={{ ...plan, data: move }} skeleton={[390, 78]}>
        {(loaded) => <DayPicker move={loaded} picked={picked} onPick={setPicked} onMove={moveTo} />}
      </QueryView>
    </Sheet>
  );
}
