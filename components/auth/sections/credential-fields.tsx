import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/ui/icon-button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { LIMITS } from '@/contract/limits';

export function EmailField<Values extends FieldValues, Checked>(
  props: Omit<TextFieldProps<Values, Checked>, 'label'>,
): ReactNode {
  return (
    <TextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Checked>({
  isNew,
  ...props
}: TextFieldProps<Values, Checked> & { isNew: boolean }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? `At least ${LIMITS.passwordChars.min} characters.` : undefined}
      accessory={
        <IconButton
          plain
          tone="muted"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide what you typed' : 'Show what you typed'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
