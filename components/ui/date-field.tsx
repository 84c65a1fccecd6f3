import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { toLocalDate } from '@/domain/calendar';
import { useColors } from '@/hooks/use-colors';
import { formatDate } from '@/lib/format/dates';

import type { DateFieldProps } from './date-field-props';
import { Field, fieldBox } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Opens a calendar: in place on iOS, and as a dialog on Android. */
export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const shown = value ? `${formatDate(value, 'weekday')} ${formatDate(value, 'withYear')}` : 'Choose a date';
  const marked = value || min || max;

  const calendar = {
    mode: 'date',
    value: parseISO(marked),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: parseISO(max),
    onValueChange: (_: unknown, date: Date) => onChange(toLocalDate(date)),
  } as const;

  function toggle(): void {
    Keyboard.dismiss();
    // As a component, Android's dialog jumps back to its first date whenever the screen behind it is drawn again.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar);
    // The inline calendar reports no tap on the day that it opens with.
    if (!value) onChange(marked);
    setIsOpen(!isOpen);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={shown}
        aria-expanded={isOpen}
        onPress={toggle}
        className={`flex-row items-center px-3.5 ${fieldBox(field.error, isOpen)}`}
      >
        <Text tone={value ? 'ink' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name="calendar-clear-outline" />
      </Touchable>
      {isOpen && <DateTimePicker {...calendar} display="inline" accentColor={colors.accent} />}
    </Field>
  );
}
