import { type ReactNode, useState } from 'react';

import type { DateFieldProps } from './date-field-props';
import { Field, fieldBox } from './field';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactNode {
  // The input's value is empty while a date is half typed, and writing the old one back would undo the typing.
  const [isHalfTyped, setIsHalfTyped] = useState(false);
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={isHalfTyped ? '' : (value ?? '')}
        min={min}
        max={max}
        onChange={({ target }) => {
          setIsHalfTyped(!target.value);
          if (target.value) onChange(target.value);
        }}
        onBlur={() => setIsHalfTyped(false)}
        className={`w-full px-3.5 font-medium text-body text-ink ${fieldBox(field.error)}`}
      />
    </Field>
  );
}
