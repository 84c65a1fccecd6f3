import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** How far a touch moves, in points, before it counts as a drag. */
const SLOP = 6;

/**
 * `handlers` make a view follow sideways drags, and leave upright ones to the scroll view around it.
 * `onDrag` gets the distance from the view's left edge.
 */
export function useSidewaysDrag(onDrag: (x: number) => void): { handlers: ViewProps; wasTap: () => boolean } {
  const touch = useRef({ pageX: 0, pageY: 0, locationX: 0, rise: 0 });
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    onDrag(touch.current.locationX + nativeEvent.pageX - touch.current.pageX);

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY, locationX } }) {
      touch.current = { pageX, pageY, locationX, rise: 0 };
      return false;
    },
    onMoveShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      touch.current.rise = Math.abs(pageY - touch.current.pageY);
      return Math.abs(pageX - touch.current.pageX) > Math.max(SLOP, touch.current.rise);
    },
    onResponderGrant(event) {
      follow(event);
      // On Android, true keeps the scroll view from taking the touch back.
      return true;
    },
    onResponderMove: follow,
    onResponderTerminationRequest: () => false,
  };
  return { handlers, wasTap: () => touch.current.rise <= SLOP };
}
