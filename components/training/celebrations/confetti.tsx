import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';

import { PALETTES } from '@/constants/colors';

const PIECE_COUNT = 26;
const FLIGHT_MS = 1700;
const FALL = 110;
/** Turning by it spreads any number of pieces evenly, with no visible pattern. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const MOMENTS = [0, 0.05, 0.1, 0.2, 0.3, 0.45, 0.6, 0.8, 1];
const COLORS = (['z4', 'ink', 'z2', 'z3', 'z5', 'z7'] as const).map((token) => PALETTES.dark[token]);

/** Each piece is thrown outwards, slowed by the air and pulled down. Most go left, where the room is. */
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const reach = 170 * Math.sqrt((index + 1) / PIECE_COUNT);
  const angle = index * GOLDEN_ANGLE;
  const thrown = MOMENTS.map((moment) => reach * (1 - (1 - moment) ** 4));
  return {
    color: COLORS[index % COLORS.length],
    xs: thrown.map((distance) => distance * (Math.cos(angle) - 0.6)),
    ys: thrown.map((distance, step) => distance * (Math.sin(angle) - 0.3) * 0.5 + FALL * MOMENTS[step] ** 2),
    turn: `${(index % 2 ? 1 : -1) * (360 + index * 25)}deg`,
  };
});

/** One burst from the centre of its parent, as it mounts. */
export function Confetti({ onLanded }: { onLanded: () => void }): ReactNode {
  const [flight] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const burst = Animated.timing(flight, {
      toValue: 1,
      duration: FLIGHT_MS,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    burst.start(({ finished }) => finished && onLanded());
    return () => burst.stop();
  }, [flight, onLanded]);

  const opacity = flight.interpolate({ inputRange: [0, 0.7, 1], outputRange: [1, 1, 0] });
  return (
    <View testID="confetti" className="pointer-events-none absolute left-1/2 top-1/2">
      {PIECES.map(({ color, xs, ys, turn }) => (
        <Animated.View
          key={turn}
          style={{
            position: 'absolute',
            width: 10,
            height: 6,
            borderRadius: 2,
            backgroundColor: color,
            opacity,
            transform: [
              { translateX: flight.interpolate({ inputRange: MOMENTS, outputRange: xs }) },
              { translateY: flight.interpolate({ inputRange: MOMENTS, outputRange: ys }) },
              { rotate: flight.interpolate({ inputRange: [0, 1], outputRange: ['0deg', turn] }) },
            ],
          }}
        />
      ))}
    </View>
  );
}
