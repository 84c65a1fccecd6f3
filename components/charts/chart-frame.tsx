import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface ChartFrameProps {
  /** What a screen reader says in place of the picture. */
  summary: string;
  height: number;
  /** Gets how far across the tap was, from 0 to 1. */
  onTap?: (share: number) => void;
  children: (width: number) => ReactNode;
}

/** A drawing as wide as its parent. */
export function ChartFrame({ summary, height, onTap, children }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A touch is measured against the view that it lands on.
      style={{ height, pointerEvents: 'box-only' }}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderRelease={({ nativeEvent }) => onTap?.(nativeEvent.locationX / width)}
      // A screen that is hidden behind another reports no width.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} aria-hidden>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
