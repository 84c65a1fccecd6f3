import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { box: 'min-h-14 bg-ink px-6', tone: 'onInk', text: 'button' },
  danger: { box: 'min-h-14 bg-bad px-6', tone: 'onInk', text: 'button' },
  quiet: { box: 'bg-well px-3', tone: 'ink', text: 'secondary' },
  plain: { box: '', tone: 'ink', text: 'secondary' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  /** Says more than the label, where several buttons share one. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  busy,
  disabled,
  variant = 'primary',
  spokenLabel,
  className = '',
}: ButtonProps): ReactNode {
  const { box, tone, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-full py-2 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={text} weight="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Answers of equal standing, side by side while they fit. */
export function ButtonRow({ actions }: { actions: Action[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map((action) => (
        <Button key={action.label} variant="quiet" className="grow" {...action} />
      ))}
    </View>
  );
}
