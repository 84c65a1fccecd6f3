import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** How far a touch moves, in points, before it counts as a drag. */
const SLOP: [number, number] = [-8, 8];

export interface ScrubAreaProps {
  /** Gets the distance from the left edge. */
  onScrub: (x: number) => void;
  children: ReactNode;
}

/** Follows taps and sideways drags, and leaves upright ones to the scroll view around it. */
export function ScrubArea({ onScrub, children }: ScrubAreaProps): ReactNode {
  const follow = ({ x }: { x: number }): void => onScrub(x);
  const drag = Gesture.Pan().activeOffsetX(SLOP).failOffsetY(SLOP).runOnJS(true).onUpdate(follow);
  const tap = Gesture.Tap().maxDistance(SLOP[1]).runOnJS(true).onStart(follow);
  return (
    // Its own style would stretch it.
    <GestureHandlerRootView style={{}}>
      <GestureDetector gesture={Gesture.Race(drag.withTestId('scrub'), tap)}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
