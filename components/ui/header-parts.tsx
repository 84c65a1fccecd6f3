import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/lib/go-back';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A chip or a button after the title. */
  accessory?: ReactNode;
}

export function HeaderTitle({
  title,
  subtitle,
  accessory,
  size,
}: HeaderProps & { size: 'title' | 'stat' }): ReactNode {
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="shrink grow basis-24">
        <Text role="heading" variant={size} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
    </View>
  );
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactNode {
  return <IconButton icon="chevron-back" label="Back" onPress={onPress} />;
}

export function ProfileButton(): ReactNode {
  return <IconButton icon="person-outline" label="Settings" onPress={() => router.navigate('/settings')} />;
}
