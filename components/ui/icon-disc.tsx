import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';

const GROUNDS = {
  ink: 'bg-well',
  accent: 'bg-accentWash',
  good: 'bg-good/10',
  caution: 'bg-caution/10',
  bad: 'bg-bad/10',
};

export type DiscTone = keyof typeof GROUNDS;

interface IconDiscProps {
  name: IconName;
  tone?: DiscTone;
  large?: boolean;
}

export function IconDisc({ name, tone = 'ink', large }: IconDiscProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${GROUNDS[tone]} ${large ? 'h-16 w-16' : 'h-11 w-11'}`}
    >
      <Icon name={name} tone={tone} size={large ? 28 : 22} />
    </View>
  );
}
