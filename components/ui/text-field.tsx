import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Field, fieldBox } from './field';
import { Text } from './text';

export interface TextFieldProps<Values extends FieldValues, Checked> extends TextInputProps {
  control: Control<Values, unknown, Checked>;
  name: Path<Values>;
  label: string;
  hint?: string;
  unit?: string;
  /** A button at the end of the box. */
  accessory?: ReactNode;
}

export function TextField<Values extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
  unit,
  accessory,
  onChangeText,
  ...input
}: TextFieldProps<Values, Checked>): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error?.message;

  return (
    <Field label={label} hint={hint} error={error}>
      <View className={`flex-row items-center ${fieldBox(error, isFocused)}`}>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={unit}
          value={String(value ?? '')}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch px-3.5 py-3 font-medium text-[16px] text-ink placeholder:text-muted web:outline-none web:placeholder-shown:text-ink ${input.multiline ? 'min-h-24' : ''}`}
          {...input}
        />
        {unit ? (
          <Text variant="chip" tone="muted" className="pr-3.5">
            {unit}
          </Text>
        ) : null}
        {accessory}
      </View>
    </Field>
  );
}
