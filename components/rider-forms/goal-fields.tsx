import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { FOCUS_PLAN_WEEKS } from '@/domain/plan/season';
import { type Goal, RANGES } from '@/domain/rider';

import { ChoiceField } from './choice-field';
import { EVENT_TYPE_NAMES, FOCUS_CHOICES } from './wording';

interface GoalAnswers {
  goal: Goal;
}

/** What the fields hold before the rider has answered. */
export const BLANK_GOAL = { kind: 'focus', eventName: '' } as const;

function EventFields({ today }: { today: LocalDate }): ReactNode {
  const { control } = useFormContext<GoalAnswers>();
  const type = useController({ control, name: 'goal.eventType' });
  const date = useController({ control, name: 'goal.eventDate' });
  const dateError = date.fieldState.error?.message;
  const { min, max } = RANGES.eventDaysAhead;

  return (
    <>
      <TextField control={control} name="goal.eventName" label="Event name" autoCapitalize="words" />
      <Field label="Type" error={type.fieldState.error?.message}>
        <SegmentedControl
          label="Type"
          options={EVENT_TYPE_NAMES}
          value={type.field.value}
          onChange={type.field.onChange}
        />
      </Field>
      <DateField
        label="Event date"
        value={date.field.value ?? null}
        onChange={date.field.onChange}
        min={plusDays(today, min)}
        max={plusDays(today, max)}
        hint={`From ${min / 7} to ${max / 7} weeks ahead. The plan eases off before it, so you start fresh.`}
        error={dateError && !date.field.value ? "Choose the event's date." : dateError}
      />
    </>
  );
}

export function GoalFields({ today }: { today: LocalDate }): ReactNode {
  const { field } = useController<GoalAnswers, 'goal.kind'>({ name: 'goal.kind' });
  return (
    <>
      <SegmentedControl
        label="Kind of goal"
        options={{ focus: 'Focus', event: 'Event' }}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'event' ? (
        <EventFields today={today} />
      ) : (
        <>
          <ChoiceField name="goal.focus" label="Focus" choices={FOCUS_CHOICES} />
          <Text variant="caption">A focus plan runs for {FOCUS_PLAN_WEEKS} weeks.</Text>
        </>
      )}
    </>
  );
}
