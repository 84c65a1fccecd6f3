import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { LocalDate } from '@/domain/calendar';
import { useAccount } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { usePlan } from '@/hooks/use-plan';
import { formatDate, formatDay } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/workouts';
import { showToast } from '@/lib/toast';

import { StatusMark } from '../workout-status';
import type { ActionSheetProps } from './action-sheet-props';
import { type Destination, destinationOn, type Move, nearbyDates } from './destinations';

const CLEAR = { icon: 'checkmark-circle-outline', tone: 'good' } as const;
const WARNED = { icon: 'warning-outline', tone: 'caution' } as const;

type DestinationProps = Destination & { onMove: (date: LocalDate) => void };

function NearbyDay({
  date,
  note,
  isClear,
  today,
  onMove,
}: DestinationProps & { today: LocalDate }): ReactNode {
  const { icon, tone } = isClear ? CLEAR : WARNED;
  return (
    <ListRow
      title={formatDay(date, today)}
      subtitle={note}
      trailing={<Icon name={icon} tone={tone} />}
      onPress={() => onMove(date)}
    />
  );
}

function PickedDay({ date, note, isClear, onMove }: DestinationProps): ReactNode {
  return (
    <>
      <StatusMark label={note} {...(isClear ? CLEAR : WARNED)} />
      <Button label={`Move to ${formatDate(date, 'shortWithWeekday')}`} onPress={() => onMove(date)} />
    </>
  );
}

function dateProblem(date: LocalDate, { workout, plan, today }: Move): string | undefined {
  if (date < today || date > plan.end)
    return `Choose a day from today to ${formatDate(plan.end, 'withYear')}, when the plan ends.`;
  return date === workout.date ? 'The workout is already on that day.' : undefined;
}

export function RescheduleSheet({ workout, onAction, onClose }: ActionSheetProps): ReactNode {
  const plan = usePlan();
  const { availability } = useAccount();
  const today = useCurrentDate();
  const [picked, setPicked] = useState<LocalDate | null>(null);
  const move = plan.data && { workout, plan: plan.data, availability, today };
  const problem = move && picked ? dateProblem(picked, move) : undefined;

  function moveTo(date: LocalDate): void {
    onAction({ kind: 'reschedule', date });
    showToast(`${workout.title} moved to ${formatDate(date, 'longWithWeekday')}.`);
  }

  return (
    <Sheet
      title="Move to another day"
      subtitle={joinFacts(workout.title, formatDay(workout.date, today))}
      onClose={onClose}
      footer={move && picked && !problem && <PickedDay {...destinationOn(picked, move)} onMove={moveTo} />}
    >
      <QueryView query={{ ...plan, data: move }} skeleton={[78, 390]}>
        {(known) => (
          <>
            <DateField
              label="New date"
              value={picked}
              onChange={setPicked}
              min={today}
              max={known.plan.end}
              error={problem}
            />
            {!picked && (
              <RowGroup>
                {nearbyDates(known).map((date) => (
                  <NearbyDay key={date} {...destinationOn(date, known)} today={today} onMove={moveTo} />
                ))}
              </RowGroup>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
