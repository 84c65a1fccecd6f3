// The fields that the goal and any other event share. Each takes its names in the surrounding form.
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { EVENT_TYPE_NAMES } from '@/components/rider-forms/wording';
import { DateField } from '@/components/ui/date-field';
import type { DateFieldProps } from '@/components/ui/date-field-props';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import type { Units } from '@/domain/rider';
import {
  DISTANCE_UNITS,
  ELEVATION_UNITS,
  lengthIn,
  type LengthUnit,
  readTypedLength,
} from '@/lib/format/units';

import { RACE_FORMAT_NAMES } from './event-words';

export function EventKindFields({
  typeName,
  formatName,
}: {
  typeName: string;
  formatName: string;
}): ReactNode {
  const type = useController({ name: typeName });
  const { field: format } = useController({ name: formatName });
  return (
    <>
      <Field label="Type" error={type.fieldState.error?.message}>
        <SegmentedControl
          label="Type"
          options={EVENT_TYPE_NAMES}
          value={type.field.value}
          onChange={(chosen) => {
            if (chosen !== 'race' && format.value) format.onChange(null);
            type.field.onChange(chosen);
          }}
        />
      </Field>
      {type.field.value === 'race' && (
        <Field label="Format" hint="Optional. Each asks for different efforts.">
          <SegmentedControl
            label="Format"
            options={{ ...RACE_FORMAT_NAMES, road: 'Road' }}
            value={format.value}
            onChange={format.onChange}
          />
        </Field>
      )}
    </>
  );
}

type EventDateFieldProps = { name: string } & Omit<DateFieldProps, 'value' | 'onChange' | 'error'>;

export function EventDateField({ name, ...dateField }: EventDateFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const error = fieldState.error && (field.value ? fieldState.error.message : "Choose the event's date.");
  return <DateField {...dateField} value={field.value ?? null} onChange={field.onChange} error={error} />;
}

/** The form holds metres, or the text itself where that is no length. */
function LengthField({ name, label, unit }: { name: string; label: string; unit: LengthUnit }): ReactNode {
  const { control } = useFormContext();
  const { field } = useController({ name });
  const [typed, setTyped] = useState('');
  const valueOf = (text: string): number | string | null =>
    text.trim() ? (readTypedLength(text, unit) ?? text) : null;
  const saved = typeof field.value === 'number' ? String(lengthIn(unit, field.value)) : (field.value ?? '');
  return (
    <View className="shrink grow basis-32">
      <TextField
        control={control}
        name={name}
        label={label}
        unit={unit.unit}
        inputMode={unit.decimals ? 'decimal' : 'numeric'}
        value={valueOf(typed) === field.value ? typed : saved}
        onChangeText={(text) => {
          setTyped(text);
          field.onChange(valueOf(text));
        }}
      />
    </View>
  );
}

export function EventSizeFields({ prefix = '', units }: { prefix?: string; units: Units }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      <LengthField name={`${prefix}distanceM`} label="Distance" unit={DISTANCE_UNITS[units]} />
      <LengthField name={`${prefix}climbM`} label="Climbing" unit={ELEVATION_UNITS[units]} />
    </View>
  );
}
