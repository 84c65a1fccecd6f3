import { clamp } from 'es-toolkit';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { ChartFrame } from './chart-frame';
import { ScrubArea } from './scrub-area';

const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -7,
  PageUp: 7,
  Home: -Infinity,
  End: Infinity,
};

interface ScrubChartProps {
  summary: string;
  /** The chosen point in words. */
  reading: string;
  height: number;
  count: number;
  index: number;
  indexAt: (x: number, width: number) => number;
  onChoose: (index: number) => void;
  children: (width: number) => ReactNode;
}

/** A chart with one chosen point, which a tap, a drag, the arrow keys or a screen reader can move. */
export function ScrubChart({
  summary,
  reading,
  height,
  count,
  index,
  indexAt,
  onChoose,
  children,
}: ScrubChartProps): ReactNode {
  const width = useRef(0);
  const choose = (wanted: number): void => onChoose(clamp(Math.round(wanted), 0, count - 1));
  const keyboard = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }): void {
      const step = KEY_STEPS[event.nativeEvent.key];
      if (!step) return;
      event.preventDefault();
      choose(index + step);
    },
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={index}
      aria-valuetext={reading}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        choose(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      {...keyboard}
    >
      <ScrubArea onScrub={(x) => choose(indexAt(x, width.current))}>
        <ChartFrame summary={summary} height={height}>
          {children}
        </ChartFrame>
      </ScrubArea>
    </View>
  );
}
