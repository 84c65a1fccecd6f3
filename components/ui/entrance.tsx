import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewStyle } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

const ENTRANCE_MS = 200;

interface EntranceProps {
  /** In points. */
  rise?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades its content in while lifting it into place. */
export function Entrance({ rise = 0, style, children }: EntranceProps): ReactNode {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0));

  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    entrance.start();
    return () => entrance.stop();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
