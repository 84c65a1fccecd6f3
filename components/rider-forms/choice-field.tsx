import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceCard } from '@/components/ui/choice-card';
import type { IconName } from '@/components/ui/icon';
import { InlineError } from '@/components/ui/inline-error';

interface ChoiceFieldProps {
  name: string;
  /** Spoken, not shown. */
  label: string;
  choices: Record<string, { title: string; subtitle: string; icon?: IconName; children?: ReactNode }>;
}

/** Cards to choose one from, as a field of the surrounding form. */
export function ChoiceField({ name, label, choices }: ChoiceFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <View className="gap-2">
      <InlineError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={label} className="gap-2.5">
        {Object.entries(choices).map(([value, choice]) => (
          <ChoiceCard
            key={value}
            {...choice}
            chosen={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </View>
  );
}
