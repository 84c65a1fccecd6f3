import type { ReactNode } from 'react';

import type { ColorToken } from '@/constants/colors';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without the disc. */
  plain?: boolean;
  tone?: ColorToken;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, plain, tone, disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${plain ? '' : 'bg-well'} ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
