import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

import { SLOW_REQUEST_MS } from '@/constants/timeouts';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { Spinner } from './spinner';

const PULSE_MS = 1400;

/** Pulsing blocks as tall as the cards that they stand for. A slow call adds a spinner. */
export function Skeleton({ heights }: { heights: number[] }): ReactNode {
  const isStill = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isStill) return;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_MS, useNativeDriver: Platform.OS !== 'web' }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, isStill]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });
  return (
    <View accessible role="progressbar" aria-label={isSlow ? 'Still loading' : 'Loading'}>
      <Animated.View style={{ opacity }}>
        <View className="gap-3">
          {heights.map((height, index) => (
            <View key={index} className="rounded-card bg-well" style={{ height }} />
          ))}
        </View>
      </Animated.View>
      {isSlow && (
        <View className="absolute inset-x-0 justify-center" style={{ height: heights[0] }}>
          <Spinner tone="muted" />
        </View>
      )}
    </View>
  );
}
