import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineError } from './inline-error';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function fieldBox(error: string | undefined, isActive = false): string {
  const border = isActive ? 'border-ink' : 'border-edge';
  return `min-h-[52px] rounded-field bg-page ${isActive ? 'border-2' : 'border p-px'} ${error ? 'border-bad' : border}`;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="secondary" weight="bold" tone="ink">
        {label}
      </Text>
      {children}
      <InlineError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
