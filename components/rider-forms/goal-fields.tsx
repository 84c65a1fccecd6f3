import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { EventDateField, EventKindFields, EventSizeFields } from '@/components/training/events/event-fields';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { FOCUS_PLAN_WEEKS } from '@/domain/plan/season';
import { type Goal, RANGES, type Units } from '@/domain/rider';

import { ChoiceField } from './choice-field';
import { FOCUS_CHOICES } from './wording';

interface GoalAnswers {
  goal: Goal;
}

interface GoalFieldsProps {
  today: LocalDate;
  units: Units;
}

/** What the fields hold before the rider has answered. */
export const BLANK_GOAL = { kind: 'focus', eventName: '' } as const;

function EventFields({ today, units }: GoalFieldsProps): ReactNode {
  const { control } = useFormContext<GoalAnswers>();
  const { min, max } = RANGES.eventDaysAhead;
  return (
    <>
      <TextField control={control} name="goal.eventName" label="Event name" autoCapitalize="words" />
      <EventKindFields typeName="goal.eventType" formatName="goal.raceFormat" />
      <EventDateField
        name="goal.eventDate"
        label="Event date"
        min={plusDays(today, min)}
        max={plusDays(today, max)}
        hint={`From ${min / 7} to ${max / 7} weeks ahead. The plan eases off before it, so you start fresh.`}
      />
      <EventSizeFields prefix="goal." units={units} />
      <Text variant="caption">
        {
          "Both are optional. They shape your long rides and give you an expected time. The event's page also takes a course file."
        }
      </Text>
    </>
  );
}

export function GoalFields(props: GoalFieldsProps): ReactNode {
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
        <EventFields {...props} />
      ) : (
        <>
          <ChoiceField name="goal.focus" label="Focus" choices={FOCUS_CHOICES} />
          <Text variant="caption">A focus plan runs for {FOCUS_PLAN_WEEKS} weeks.</Text>
        </>
      )}
    </>
  );
}
