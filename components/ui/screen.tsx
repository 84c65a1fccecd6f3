import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { OfflineStrip } from './offline-strip';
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
  scrollKey,
  refreshable,
  aboveTabs,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh();
  const [isScrolled, setIsScrolled] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = Math.round(contentHeight - visibleHeight) > 0;

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className={`border-b ${isScrolled && !toolbar ? 'border-line' : 'border-page'}`}>
          <View className="min-h-[68px] flex-row items-center gap-3 px-5 py-2.5">{header}</View>
          <OfflineStrip />
          {toolbar && <View className="px-5 pb-3">{toolbar}</View>}
        </View>
        <View className="flex-1">
          {scrolls ? (
            <ScrollView
              key={scrollKey}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              scrollEventThrottle={50}
              onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
              onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_, height) => setContentHeight(height)}
              refreshControl={refreshable ? <RefreshControl {...pull} /> : undefined}
              contentContainerClassName="grow gap-3 px-5 pb-5"
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1 gap-3 px-5">{children}</View>
          )}
          <Toasts />
        </View>
        {footer && (
          <View className={`gap-1.5 border-t px-5 py-3 ${overflows ? 'border-line' : 'border-page'}`}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
