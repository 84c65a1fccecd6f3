import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { Celebration } from '@/contract/records';
import { useCelebrationMarks } from '@/hooks/use-celebrations';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

/** Plays a celebration the first time that it is on the screen in front, and never again. */
export function useFanfare({ id, isSeen }: Celebration): { hasConfetti: boolean; endConfetti: () => void } {
  const { marks, mark } = useCelebrationMarks();
  const isStill = useReducedMotion();
  const isDue = useIsFocused() && !isSeen && !marks[id];
  const [stage, setStage] = useState<'waiting' | 'playing' | 'over'>('waiting');
  if (isDue && stage === 'waiting') setStage('playing');

  const play = useEffectEvent(() => {
    mark(id, 'seen');
    void notificationAsync(NotificationFeedbackType.Success);
  });
  useEffect(() => {
    if (stage === 'playing') play();
  }, [stage]);

  return {
    hasConfetti: stage === 'playing' && !isStill,
    endConfetti: useCallback(() => setStage('over'), []),
  };
}
