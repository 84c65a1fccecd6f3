import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH } from '@/constants/shape';

import { Entrance } from './entrance';
import { MaxTextScale } from './text';

interface OverlayProps {
  label: string;
  placement: 'bottom' | 'centre';
  onClose: () => void;
  children: ReactNode;
}

/**
 * What sheets and dialogs share: the scrim, Android's back button, Escape, and room for the keyboard.
 * Only one may be open at a time, because iOS can't close two together.
 */
export function Overlay({ label, placement, onClose, children }: OverlayProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Entrance style={{ flex: 1 }}>
        <View
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          // A tap meant to put the keyboard away must not lose what was typed.
          onResponderRelease={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        />
        <KeyboardAvoidingView
          behavior="padding"
          // A sheet keeps clear of the home bar, which the keyboard covers.
          keyboardVerticalOffset={placement === 'bottom' ? -bottom : 0}
          pointerEvents="box-none"
          style={{
            flex: 1,
            paddingTop: top + 16,
            justifyContent: placement === 'bottom' ? 'flex-end' : 'center',
          }}
        >
          <Entrance
            rise={32}
            style={{ flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }}
          >
            {/* It starts afresh, even when a pinned footer opens it. */}
            <MaxTextScale value={undefined}>{children}</MaxTextScale>
          </Entrance>
        </KeyboardAvoidingView>
      </Entrance>
    </Modal>
  );
}
