import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DISPLAY_SCALE } from '@/constants/typography';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { FailedRefreshes, FailedRefreshStrip, OfflineStrip } from './freshness-strip';
import { Scroller } from './scroller';
import { MaxTextScale } from './text';
import { Toasts } from './toasts';

export interface ScreenProps {
  header: ReactNode;
  /** Pinned between the header and the content. */
  toolbar?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. */
  scrolls?: boolean;
  /** When it changes, the content starts again from the top. */
  scrollKey?: string;
  refreshable?: boolean;
  /** The tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  toolbar,
  footer,
  scrolls = true,
  scrollKey = '',
  refreshable,
  aboveTabs,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh();
  const isOnline = useIsOnline();
  const [failedRefreshes, setFailedRefreshes] = useState(0);
  const isOutOfDate = isOnline && failedRefreshes > 0;
  const [scrolledKey, setScrolledKey] = useState<string | null>(null);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = Math.round(contentHeight - visibleHeight) > 0;

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom }}
    >
      {/* Android needs the padding too: drawn edge to edge, its window no longer shrinks for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={`border-b ${scrolledKey === scrollKey && !toolbar ? 'border-line' : 'border-page'}`}>
          <MaxTextScale value={MAX_DISPLAY_SCALE}>
            <View className="min-h-[70px] flex-row items-center gap-3 px-5 py-2.5">{header}</View>
            {toolbar && <View className="px-5 pb-3">{toolbar}</View>}
          </MaxTextScale>
        </View>
        <View className="flex-1">
          <FailedRefreshes value={setFailedRefreshes}>
            {scrolls ? (
              <Scroller
                key={scrollKey}
                onScroll={({ nativeEvent }) =>
                  setScrolledKey(nativeEvent.contentOffset.y > 0 ? scrollKey : null)
                }
                onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_, height) => setContentHeight(height)}
                refreshControl={refreshable ? <RefreshControl {...pull} /> : undefined}
                contentContainerClassName={`grow gap-3 px-5 ${isOutOfDate ? 'pb-16' : 'pb-5'}`}
              >
                {children}
              </Scroller>
            ) : (
              <View className="flex-1 gap-3 px-5">{children}</View>
            )}
          </FailedRefreshes>
          {/* What comes and goes by itself lies over the content, so that nothing moves under a finger. */}
          <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
            <MaxTextScale value={MAX_DISPLAY_SCALE}>
              <Toasts />
              {isOutOfDate && <FailedRefreshStrip onRetry={pull.onRefresh} isRetrying={pull.refreshing} />}
              {!isOnline && <OfflineStrip />}
            </MaxTextScale>
          </View>
        </View>
        {footer && (
          <View className={`gap-1.5 border-t px-5 py-3 ${overflows ? 'border-line' : 'border-page'}`}>
            <MaxTextScale value={MAX_DISPLAY_SCALE}>{footer}</MaxTextScale>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
