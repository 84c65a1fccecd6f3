import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { EventDateField, EventKindFields, EventSizeFields } from '@/components/training/events/event-fields';
import { Button } from '@/components/ui/button';
import { EditorScreen } from '@/components/ui/editor-screen';
import { SectionLabel } from '@/components/ui/section-label';
import { TextField } from '@/components/ui/text-field';
import type { RiderEvent } from '@/contract/events';
import { dateField } from '@/contract/fields';
import { earliestOf, type LocalDate, plusDays } from '@/domain/calendar';
import { RANGES } from '@/domain/rider';
import { useAccount, useProfile } from '@/hooks/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentDate } from '@/hooks/use-current-date';
import { goBack } from '@/lib/go-back';

import { RemoveEventDialog } from './remove-event-dialog';
import { CourseField } from './sections/course-field';
import { PriorityFields } from './sections/priority-fields';
import { useEventForm } from './use-event-form';
import { WithEvent } from './with-event';

interface EventEditorProps {
  event?: RiderEvent;
  /** In the event's series. */
  laterWeeks?: number;
  /** For a new event. */
  date?: LocalDate;
}

function EventEditor({ event, laterWeeks = 0, date }: EventEditorProps): ReactNode {
  const today = useCurrentDate();
  const { goal } = useAccount();
  const { units } = useProfile();
  const { form, save, saving } = useEventForm(today, event, date);
  const removal = useApiMutation('removeEvent');
  const [isRemoving, setIsRemoving] = useState(false);
  const { errors, dirtyFields } = form.formState;
  const isGoal = goal?.kind === 'event' && goal.eventDate === event?.date;

  return (
    <EditorScreen
      title={event ? 'Edit event' : 'Add an event'}
      subtitle={
        isGoal && event.date > today
          ? 'A new date, type or format rebuilds your plan'
          : 'Your plan makes room for it'
      }
      save={{ label: event ? 'Save' : 'Add event', onPress: save, busy: saving.isPending }}
      error={Object.keys(errors).length > 0 ? 'Check the fields above.' : saving.error?.message}
      isChanged={Object.keys(dirtyFields).length > 0}
      isSaved={saving.isSuccess || removal.isSuccess}
      onSaved={removal.isSuccess ? () => router.dismissTo('/plan') : goBack}
    >
      <FormProvider {...form}>
        <TextField control={form.control} name="name" label="Event name" autoCapitalize="words" />
        <EventKindFields typeName="type" formatName="raceFormat" />
        <EventDateField
          name="date"
          label="Event date"
          min={earliestOf(today, event?.date ?? today)}
          max={plusDays(today, (isGoal ? 1 : 2) * RANGES.eventDaysAhead.max)}
        />
        {event?.priority !== 'A' && <PriorityFields today={today} isNew={!event} laterWeeks={laterWeeks} />}

        <SectionLabel className="mt-3">Size, if you know it</SectionLabel>
        <CourseField savedM={event?.courseM ?? null} units={units} />
        <EventSizeFields units={units} />
        <TextField
          control={form.control}
          name="minutes"
          label="Time"
          unit="min"
          inputMode="numeric"
          hint="For a race run to the clock, or to replace our estimate."
        />
      </FormProvider>
      {event && !isGoal && (
        <Button
          variant="quiet"
          icon="trash-outline"
          label="Remove event"
          className="mt-3"
          onPress={() => setIsRemoving(true)}
        />
      )}
      {event && isRemoving && !removal.isSuccess && (
        <RemoveEventDialog
          event={event}
          laterWeeks={laterWeeks}
          removal={removal}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </EditorScreen>
  );
}

export function EventEditorScreen(): ReactNode {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  if (!id) return <EventEditor date={dateField.safeParse(date).data} />;
  return (
    <WithEvent id={id}>
      {(event, all) => (
        <EventEditor
          event={event}
          laterWeeks={
            all.filter(
              (other) => other.seriesId && other.seriesId === event.seriesId && other.date > event.date,
            ).length
          }
        />
      )}
    </WithEvent>
  );
}
