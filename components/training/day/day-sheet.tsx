import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConnectionNote } from '@/components/ui/connection-note';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import type { LocalDate } from '@/domain/calendar';
import { useCurrentDate } from '@/hooks/use-current-date';
import { type DayTime, useDays } from '@/hooks/use-days';
import { usePreview } from '@/hooks/use-preview';
import { formatDate } from '@/lib/format/dates';

import { PreviewCard, Warnings } from '../effects';
import { LogRideSheet } from '../log-ride-sheet';
import { TimeOffNotice } from '../time-off/time-off-notice';
import { DayAdditions, DayEntries } from './day-links';
import { DayTimeFields } from './day-time-fields';
import { emptyDayName } from './day-words';

/** One date: what it holds, the time that the rider has for it, and what can be added to it. */
export function DaySheet({ date, onClose }: { date: LocalDate; onClose: () => void }): ReactNode {
  const today = useCurrentDate();
  const query = useDays(date, date);
  const [chosen, setChosen] = useState<DayTime | null>(null);
  const [isLogging, setIsLogging] = useState(false);
  const saved = query.data?.[0];
  const title = formatDate(date, 'longWithWeekday');
  const isEdited =
    chosen !== null && (chosen.minutes !== saved?.minutes || chosen.isGroupRide !== saved.isGroupRide);
  const preview = usePreview(
    isEdited ? { route: 'setDay', input: { params: { date }, body: chosen } } : null,
    {
      message: `${title} is changed.`,
      onDone: onClose,
    },
  );

  if (isLogging) return <LogRideSheet date={date} onClose={onClose} />;
  return (
    <Sheet
      isTall={date >= today}
      title={title}
      subtitle={saved && emptyDayName(saved, today)}
      onClose={onClose}
      footer={
        isEdited && (
          <>
            <ConnectionNote error={preview.error} />
            <Button label="Save" {...preview.save} />
          </>
        )
      }
    >
      <QueryView query={query} skeleton={[180, 170]}>
        {([day]) => {
          const isOpen = day.isInPlan && date >= today && !day.timeOff;
          return (
            <>
              <DayEntries day={day} onLeave={onClose} />
              <Warnings warnings={day.warnings} />
              {day.timeOff && day.timeOff.to >= today && <TimeOffNotice timeOff={day.timeOff} />}
              {isOpen && !day.event && <DayTimeFields day={day} value={chosen ?? day} onChange={setChosen} />}
              {isEdited ? (
                <PreviewCard preview={preview} />
              ) : (
                <DayAdditions
                  day={day}
                  today={today}
                  takesWorkouts={isOpen}
                  onLeave={onClose}
                  onLog={() => setIsLogging(true)}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Sheet>
  );
}
