import { createContext, type ReactNode, use, useCallback, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View, type ViewProps } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

/** In points. Above an error there is room for its field's label and box. */
const MARGIN = { above: 96, below: 16 };

const Reveal = createContext<(view: View) => void>(() => {});

/** A view that is scrolled into sight once there is an `occasion`, and again with each new one. */
export function Revealed({ occasion, ...props }: ViewProps & { occasion: unknown }): ReactNode {
  const reveal = use(Reveal);
  const view = useRef<View>(null);
  useEffect(() => {
    if (occasion && view.current) reveal(view.current);
  }, [reveal, occasion]);
  return <View ref={view} collapsable={false} {...props} />;
}

/** The scrolling part of a screen or a sheet. */
export function Scroller({ onScroll, children, ...props }: ScrollViewProps): ReactNode {
  const isStill = useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const isRevealing = useRef(false);

  const reveal = useCallback(
    (view: View) => {
      // Of several that appear together, the highest asks first.
      if (isRevealing.current) return;
      isRevealing.current = true;
      requestAnimationFrame(() => {
        isRevealing.current = false;
        scroller.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) =>
          view.measureInWindow((_left, top, _breadth, height) => {
            const above = Math.min(0, top - MARGIN.above - frameTop);
            // Of a view taller than the frame, the top matters most.
            const below = Math.max(0, top - frameTop + Math.min(0, height + MARGIN.below - frameHeight));
            if (above || below)
              scroller.current?.scrollTo({ y: offset.current + (below || above), animated: !isStill });
          }),
        );
      });
    },
    [isStill],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...props}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}
