import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { EmptyState } from '@/components/ui/empty-state';
import { Chevron, Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { StatusMark } from '@/components/ui/status-mark';
import type { LocalDate } from '@/domain/calendar';
import { formatDate, formatDay } from '@/lib/format/dates';

import { destinationOn, type Move, nearbyDates } from './destinations';

const FIT_LOOKS = {
  free: { icon: 'checkmark-circle-outline', tone: 'good' },
  rest: { icon: 'moon-outline', tone: 'muted' },
  warned: { icon: 'warning-outline', tone: 'caution' },
} as const;

interface MoveProps {
  move: Move;
  onMove: (date: LocalDate) => void;
}

function dateProblem(date: LocalDate | null, { planEnd, today }: Move): string | undefined {
  if (!date || (date >= today && date <= planEnd)) return undefined;
  return `Choose a day from today to ${formatDate(planEnd, 'withYear')}, when the plan ends.`;
}

function NearbyDay({ move, date, onMove }: MoveProps & { date: LocalDate }): ReactNode {
  const destination = destinationOn(date, move);
  const look = destination && FIT_LOOKS[destination.fit];
  const marks = (
    <>
      {look && <Icon name={look.icon} size={18} tone={look.tone} />}
      <Chevron />
    </>
  );
  return (
    <ListRow
      title={formatDay(date, move.today)}
      subtitle={destination?.note}
      trailing={marks}
      onPress={() => onMove(date)}
    />
  );
}

/** What the day in the date field holds, and the button that moves the workout there. */
export function PickedDay({ move, date, onMove }: MoveProps & { date: LocalDate }): ReactNode {
  if (date === move.workout.date || dateProblem(date, move)) return null;
  const destination = destinationOn(date, move);
  return (
    <>
      {destination && <StatusMark label={destination.note} {...FIT_LOOKS[destination.fit]} />}
      <Button label={`Move to ${formatDate(date, 'shortWithWeekday')}`} onPress={() => onMove(date)} />
    </>
  );
}

interface DayPickerProps extends MoveProps {
  picked: LocalDate | null;
  onPick: (date: LocalDate) => void;
}

/** A nearby day takes one tap. Using the date field puts those away, which leaves room for its calendar. */
export function DayPicker({ move, picked, onPick, onMove }: DayPickerProps): ReactNode {
  const nearby = nearbyDates(move.workout, move.today).filter((date) => date <= move.planEnd);
  if (nearby.length === 0) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        tone="ink"
        title="No days left"
        message="This plan has no other day still ahead."
      />
    );
  }
  return (
    <>
      {!picked && (
        <RowGroup>
          {nearby.map((date) => (
            <NearbyDay key={date} move={move} date={date} onMove={onMove} />
          ))}
        </RowGroup>
      )}
      <DateField
        label="Any date in the plan"
        value={picked}
        onChange={onPick}
        min={move.today}
        max={move.planEnd}
        hint={picked === move.workout.date ? 'The workout is on this day now.' : undefined}
        error={dateProblem(picked, move)}
      />
    </>
  );
}
