import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DISPLAY_SCALE } from '@/constants/typography';

import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Scroller } from './scroller';
import { MaxTextScale, Text } from './text';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Keeps its full height, so that content that comes and goes moves nothing above it. */
  isTall?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, footer, isTall, children }: SheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <View
        className="shrink rounded-t-sheet border border-b-0 border-line bg-page"
        style={{ paddingBottom: bottom, height: isTall ? height : undefined }}
      >
        <View className="flex-row items-start gap-3 px-5 pb-3 pt-5">
          <View className="min-h-11 flex-1 justify-center">
            <Text role="heading" variant="stat">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" tone="muted" maxFontSizeMultiplier={MAX_DISPLAY_SCALE}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <Scroller contentContainerClassName="gap-3 px-5 pb-4 pt-1">{children}</Scroller>
        {footer && (
          <View className="gap-2 px-5 pb-4 pt-2">
            <MaxTextScale value={MAX_DISPLAY_SCALE}>{footer}</MaxTextScale>
          </View>
        )}
      </View>
    </Overlay>
  );
}
