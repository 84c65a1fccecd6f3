import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chevron, Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface SlimRowProps {
  icon: IconName;
  label: string;
  /** Follows the label, such as "273 W". */
  figure?: string;
  isCelebration?: boolean;
  onPress?: () => void;
  /** At the far end, in place of the chevron. */
  children?: ReactNode;
}

/** One line of good news, or an offer that opens elsewhere. */
export function SlimRow({ icon, label, figure, isCelebration, onPress, children }: SlimRowProps): ReactNode {
  const Body = onPress ? Touchable : View;
  return (
    <View
      className={`flex-row items-center rounded-row ${isCelebration ? 'z-10 bg-accentWash' : 'border border-line'}`}
    >
      <Body
        accessible
        onPress={onPress && (() => onPress())}
        className={`min-h-12 flex-1 flex-row items-center gap-2.5 py-2 pl-4 ${children ? '' : 'pr-4'}`}
      >
        <Icon name={icon} size={18} tone="accent" />
        <Text variant="secondary" weight="bold" tone={isCelebration ? 'accent' : 'ink'} className="flex-1">
          {label}
          {figure ? <Text variant="secondary" weight="bold" tone="ink">{` · ${figure}`}</Text> : null}
        </Text>
        {onPress && !children && <Chevron />}
      </Body>
      {children}
    </View>
  );
}
