import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/use-room-for-text';

import { type Action, ButtonRow } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { type DiscTone, IconDisc } from './icon-disc';
import { Text } from './text';

interface NoticeProps {
  icon: IconName;
  tone?: DiscTone;
  title: string;
  message?: string;
  actions?: Action[];
}

/** Something on a screen that wants the rider's attention or answer. */
export function Notice({ icon, tone, title, message, actions = [] }: NoticeProps): ReactNode {
  const isNarrow = useIsNarrow();
  const words = message ? <Text variant="secondary">{message}</Text> : null;
  return (
    <Card outlined className="gap-3">
      <View className="flex-row gap-3">
        <IconDisc name={icon} tone={tone} />
        <View className="flex-1 justify-center gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          {!isNarrow && words}
        </View>
      </View>
      {isNarrow && words}
      {actions.length > 0 && <ButtonRow actions={actions} />}
    </Card>
  );
}
