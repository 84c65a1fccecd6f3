import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

import type { Term } from './glossary';
import { GlossarySheet } from './glossary-sheet';

/** Takes up only its icon's room, at the end of a row of figures. */
export function GlossaryButton({ terms }: { terms: Term[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="-m-3">
      <IconButton
        plain
        icon="information-circle-outline"
        tone="muted"
        label="What the numbers mean"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <GlossarySheet terms={terms} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
