import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardTitle } from '@/components/ui/card-title';
import type { IconName } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';

interface SourceHeadingProps {
  icon: IconName;
  name: string;
  note: string;
  /** The source's status. */
  children?: ReactNode;
}

export function SourceHeading({ icon, name, note, children }: SourceHeadingProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name={icon} />
      <View className="flex-1">
        <CardTitle title={name}>{children}</CardTitle>
        <Text variant="caption">{note}</Text>
      </View>
    </View>
  );
}
