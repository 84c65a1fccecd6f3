import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** How far a touch moves, in points, before it counts as a drag. */
const SLOP = 6;

/**
 * Props that make a view follow sideways drags, and leave upright ones to the scroll view around it.
 * `onDrag` gets the distance from the view's left edge.
 */
export function useSidewaysDrag(onDrag: (x: number) => void): ViewProps {
  const start = useRef({ pageX: 0, pageY: 0, locationX: 0 });
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    onDrag(start.current.locationX + nativeEvent.pageX - start.current.pageX);

  return {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY, locationX } }) {
      start.current = { pageX, pageY, locationX };
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) =>
      Math.abs(pageX - start.current.pageX) > Math.max(SLOP, Math.abs(pageY - start.current.pageY)),
    onResponderGrant(event) {
      follow(event);
      // On Android, true keeps the scroll view from taking the touch back.
      return true;
    },
    onResponderMove: follow,
    onResponderTerminationRequest: () => false,
  };
}
