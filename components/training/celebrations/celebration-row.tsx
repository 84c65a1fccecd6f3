import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import type { Celebration } from '@/contract/records';
import { useProfile } from '@/hooks/use-account';
import { useCelebrationMarks } from '@/hooks/use-celebrations';

import { openRide } from '../links';
import { SlimRow } from '../slim-row';
import { celebrationWords } from './celebration-words';
import { Confetti } from './confetti';
import { useFanfare } from './use-fanfare';

/** Key it by the celebration's id. */
export function CelebrationRow({ celebration }: { celebration: Celebration }): ReactNode {
  const { icon, label, figure } = celebrationWords(celebration, useProfile().units);
  const { hasConfetti, endConfetti } = useFanfare(celebration);
  const { mark } = useCelebrationMarks();
  return (
    <SlimRow
      isCelebration
      icon={icon}
      label={label}
      figure={figure}
      onPress={celebration.kind === 'records' ? () => openRide(celebration.rideId) : undefined}
    >
      <View>
        <IconButton
          plain
          icon="close"
          tone="soft"
          label="Dismiss celebration"
          onPress={() => mark(celebration.id, 'dismissed')}
        />
        {hasConfetti && <Confetti onLanded={endConfetti} />}
      </View>
    </SlimRow>
  );
}
