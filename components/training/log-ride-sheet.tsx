import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { loggedRideSchema } from '@/contract/rides';
import type { Workout } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';
import { intensityByFeel, trainingStress } from '@/domain/load/tss';
import { useQueueAction } from '@/hooks/use-actions';
import { useCurrentDate } from '@/hooks/use-current-date';
import { formatDate } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { formatTss } from '@/lib/format/numbers';

import { FeelPicker } from './feel-picker';
import { FormSheet } from './form-sheet';

const effortSchema = loggedRideSchema.pick({ minutes: true, feel: true });

function loadHint(typed: unknown): string {
  const { data } = effortSchema.safeParse(typed);
  if (!data) return 'This sets the load that the ride adds.';
  const sec = data.minutes * 60;
  return `That counts as about ${formatTss(trainingStress(sec, intensityByFeel(data.feel, sec)))}.`;
}

interface LogRideSheetProps {
  /** Without one, the rider chooses the day. */
  date?: LocalDate;
  /** The workout that the ride completes. */
  workout?: Pick<Workout, 'id' | 'title' | 'plannedSec'>;
  onClose: () => void;
}

export function LogRideSheet({ date, workout, onClose }: LogRideSheetProps): ReactNode {
  const today = useCurrentDate();
  const queueAction = useQueueAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      loggedRideSchema.refine((ride) => ride.date <= today, {
        path: ['date'],
        error: 'Choose today or an earlier day.',
      }),
    ),
    defaultValues: { date: date ?? today, minutes: Math.round((workout?.plannedSec ?? 3600) / 60), name: '' },
  });
  const typed = useWatch({ control });

  const save = handleSubmit((ride) => {
    queueAction({
      route: 'logRide',
      input: { body: { ...ride, workoutId: workout?.id, loggedAt: new Date().toISOString() } },
      refusal: "Your ride wasn't logged.",
    });
    onClose();
  });

  return (
    <FormSheet
      hasTyping={Boolean(typed.name)}
      title={workout ? 'Log this workout' : 'Log a ride'}
      subtitle={
        date
          ? joinFacts(workout?.title, formatDate(date, 'shortWithWeekday'))
          : "For a ride that you didn't record"
      }
      footer={<Button label="Log ride" onPress={save} />}
      onClose={onClose}
    >
      {!date && (
        <Controller
          control={control}
          name="date"
          render={({ field: { value, onChange }, fieldState }) => (
            <DateField
              label="Day"
              max={today}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <TextField
        control={control}
        name="minutes"
        label="Riding time"
        unit="min"
        inputMode="numeric"
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="feel"
        render={({ field, fieldState }) => (
          <Field label="How did it feel?" hint={loadHint(typed)} error={fieldState.error?.message}>
            <FeelPicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      {!workout && (
        <TextField control={control} name="name" label="Name (optional)" placeholder="Spin class" />
      )}
    </FormSheet>
  );
}
