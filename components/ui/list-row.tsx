import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOneColumn } from '@/hooks/use-room-for-text';

import { Chevron, Icon, type IconName } from './icon';
import { Text, type Tone } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A row that opens something shows a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW = 'min-h-14 flex-row items-center gap-3 py-3';

export function ListRow({ title, subtitle, icon, tone = 'ink', trailing, onPress }: ListRowProps): ReactNode {
  const hasRoom = !useIsOneColumn();
  const chevron = onPress && <Chevron />;
  const content = (
    <>
      {icon && hasRoom && <Icon name={icon} size={22} tone={tone} />}
      <View className="flex-1">
        <Text variant="rowTitle" tone={tone}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW}>
      {content}
    </Touchable>
  );
}
