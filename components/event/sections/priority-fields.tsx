import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { EventDateField } from '@/components/training/events/event-fields';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { RANGES } from '@/domain/rider';
import { formatCount } from '@/lib/format/numbers';

import type { EventAnswers } from '../use-event-form';

const USUAL_SERIES_DAYS = 49;

interface PriorityFieldsProps {
  today: LocalDate;
  isNew: boolean;
  laterWeeks: number;
}

/** B or C, and for a C whether it runs weekly. */
export function PriorityFields({ today, isNew, laterWeeks }: PriorityFieldsProps): ReactNode {
  const first = useWatch<EventAnswers, 'date'>({ name: 'date' }) || today;
  const { field: priority } = useController<EventAnswers, 'priority'>({ name: 'priority' });
  const { field: repeatUntil } = useController<EventAnswers, 'repeatUntil'>({ name: 'repeatUntil' });
  const { field: withLaterWeeks } = useController<EventAnswers, 'withLaterWeeks'>({ name: 'withLaterWeeks' });
  const isC = priority.value === 'C';

  function choose(chosen: 'B' | 'C'): void {
    if (chosen === 'B') {
      repeatUntil.onChange(null);
      withLaterWeeks.onChange(false);
    }
    priority.onChange(chosen);
  }

  return (
    <>
      <Field
        label="Priority"
        hint={
          isC
            ? 'You train through it, with one easy day before. It can repeat weekly.'
            : 'Three easy days before it, so you start fresh.'
        }
      >
        <SegmentedControl
          label="Priority"
          options={{ B: 'B · It matters', C: 'C · For training' }}
          value={isC ? 'C' : 'B'}
          onChange={choose}
        />
      </Field>
      {isC && isNew && (
        <SwitchRow
          title="Repeat weekly"
          value={typeof repeatUntil.value === 'string'}
          onChange={(repeats) => repeatUntil.onChange(repeats ? plusDays(first, USUAL_SERIES_DAYS) : null)}
        />
      )}
      {typeof repeatUntil.value === 'string' && (
        <EventDateField
          name="repeatUntil"
          label="Last date"
          min={plusDays(first, 7)}
          max={plusDays(first, RANGES.eventDaysAhead.max)}
          hint="A day that already has an event is left out."
        />
      )}
      {isC && laterWeeks > 0 && (
        <SwitchRow
          title={`Also change the ${formatCount(laterWeeks, 'later week')}`}
          value={withLaterWeeks.value ?? false}
          onChange={withLaterWeeks.onChange}
        />
      )}
    </>
  );
}
