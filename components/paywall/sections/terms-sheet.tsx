import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const TERMS = {
  Paying:
    'The store charges the price shown for each period until you cancel, which you can do from Settings.',
  'If you stop':
    'Your plan is kept and your rides keep arriving. Settings, unlinking, export and deletion stay open.',
  'Your data':
    'Your rides are used to coach you. Crash reports and language models get neither your email nor your rides.',
};

export function TermsSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Terms and privacy" onClose={onClose}>
      {Object.entries(TERMS).map(([title, text]) => (
        <View key={title} className="gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{text}</Text>
        </View>
      ))}
    </Sheet>
  );
}
