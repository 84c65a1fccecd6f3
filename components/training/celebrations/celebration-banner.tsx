import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Celebration } from '@/contract/records';
import { useProfile } from '@/hooks/use-account';
import { useIsCramped } from '@/hooks/use-room-for-text';

import { celebrationWords } from './celebration-words';
import { Confetti } from './confetti';
import { Medal } from './medal';
import { useFanfare } from './use-fanfare';

interface CelebrationBannerProps {
  celebration: Celebration;
  onPress?: () => void;
  onDismiss?: () => void;
}

/** Key it by the celebration's id. */
export function CelebrationBanner({ celebration, onPress, onDismiss }: CelebrationBannerProps): ReactNode {
  const { icon, label, figure, lines } = celebrationWords(celebration, useProfile().units);
  const { hasConfetti, endConfetti } = useFanfare(celebration);
  const hasRoom = !useIsCramped();
  const Body = onPress ? Touchable : View;

  return (
    <View className="z-10 rounded-card bg-accent">
      <Body accessible onPress={onPress} className="flex-row items-center pl-4 pr-2.5">
        <View className="flex-1 py-4">
          <Text variant="label" tone="onInk">
            {label}
          </Text>
          <Text variant="hero" tone="onInk" className="py-0.5">
            {figure}
          </Text>
          {lines.map((line) => (
            <Text key={line} variant="secondary" tone="onInk">
              {line}
            </Text>
          ))}
        </View>
        <View className="min-w-8">
          {hasRoom && <Medal icon={icon} />}
          {hasConfetti && <Confetti onLanded={endConfetti} />}
        </View>
      </Body>
      {onDismiss && (
        <View className="absolute right-0 top-0">
          <IconButton plain icon="close" tone="onInk" label="Dismiss celebration" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
