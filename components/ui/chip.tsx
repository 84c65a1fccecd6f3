import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';

import { Icon, type IconName } from './icon';
import { Swatch } from './swatch';
import { Text, type Tone } from './text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconTone?: ColorToken;
  swatch?: ColorToken;
  className?: string;
}

/** A fact. It is never a button. */
export function Chip({
  label,
  tone = 'soft',
  icon,
  iconTone = tone,
  swatch,
  className = '',
}: ChipProps): ReactNode {
  const border = tone === 'accent' ? 'border-accent' : 'border-line';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-full border px-2.5 py-1 ${border} ${className}`}
    >
      {icon && <Icon name={icon} size={15} tone={iconTone} />}
      {swatch && <Swatch color={swatch} />}
      <Text variant="chip" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
