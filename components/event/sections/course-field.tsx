import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { courseLength } from '@/components/training/events/event-words';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { altitudesOf, type CourseFile } from '@/contract/events';
import { terrainOf } from '@/domain/events/course';
import type { Units } from '@/domain/rider';
import { useCoursePicker } from '@/hooks/use-events';
import { formatMeasure } from '@/lib/format/units';

import type { EventAnswers } from '../use-event-form';

/** `savedM` is the length of the course that the event has now. */
export function CourseField({ savedM, units }: { savedM: number | null; units: Units }): ReactNode {
  const { getValues, setValue, formState } = useFormContext<EventAnswers>();
  const { field } = useController<EventAnswers, 'course'>({ name: 'course' });
  const picker = useCoursePicker();
  const lengthM =
    field.value === undefined ? savedM : field.value && terrainOf(altitudesOf(field.value)).distanceM;

  function take(file: CourseFile | null): void {
    if (!file) return;
    const options = { shouldValidate: formState.isSubmitted };
    field.onChange(file.course);
    setValue('distanceM', file.distanceM, options);
    setValue('climbM', file.climbM, options);
    if (file.name && !getValues('name')) setValue('name', file.name, options);
  }

  return (
    <Field
      label="Course"
      error={picker.error?.message}
      hint={
        lengthM
          ? `The profile of a ${formatMeasure(courseLength(units, lengthM))} course. No positions are kept.`
          : 'A GPX, TCX or FIT file of the route, or of a ride on it.'
      }
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="quiet"
          icon="document-outline"
          label={lengthM ? 'Replace course' : 'Choose a course file'}
          className="grow"
          busy={picker.isPending}
          onPress={() => picker.mutate(undefined, { onSuccess: take })}
        />
        {lengthM ? (
          <Button
            variant="quiet"
            icon="close"
            label="Remove course"
            className="grow"
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </View>
    </Field>
  );
}
