import { type ReactNode, useState } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import type { LocalDate } from '@/domain/calendar';
import { useProfile } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useDays } from '@/hooks/use-days';
import { useSeason } from '@/hooks/use-season';
import { formatDate, formatDay } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { reschedule } from '@/lib/offline/workout-action';
import { showToast } from '@/lib/toast';

import type { ActionSheetProps } from './action-sheet-props';
import { DayPicker, PickedDay } from './day-picker';
import { nearbyDates, weeksAround } from './destinations';

export function RescheduleSheet({ workout, onAction, onClose }: ActionSheetProps): ReactNode {
  const season = useSeason();
  const { level } = useProfile();
  const today = useCurrentDate();
  const [picked, setPicked] = useState<LocalDate | null>(null);
  const days = useDays(...weeksAround(picked ? [picked] : nearbyDates(workout, today)));
  // Days that the device doesn't hold can still be chosen, with no note on them.
  const isLoading = days.isLoading && !picked;
  const move = season.data && { workout, days: days.data ?? [], level, today, planEnd: season.data.end };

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
      <QueryView query={{ ...season, data: isLoading ? undefined : move }} skeleton={[390, 78]}>
        {(loaded) => <DayPicker move={loaded} picked={picked} onPick={setPicked} onMove={moveTo} />}
      </QueryView>
    </Sheet>
  );
}
