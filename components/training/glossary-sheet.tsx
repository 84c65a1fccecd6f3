import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { GLOSSARY, type Term } from './glossary';

interface GlossarySheetProps {
  /** The terms on the screen behind. They come first, and the rest follow. */
  terms: Term[];
  onClose: () => void;
}

export function GlossarySheet({ terms, onClose }: GlossarySheetProps): ReactNode {
  const allTerms = [...new Set([...terms, ...(Object.keys(GLOSSARY) as Term[])])];
  return (
    <Sheet title="In plain words" subtitle="What the numbers mean" onClose={onClose}>
      <RowGroup>
        {allTerms.map((term) => (
          <View key={term} accessible className="gap-0.5 py-3">
            <Text variant="rowTitle">
              {GLOSSARY[term].name}
              <Text variant="chip" tone="muted">{`  ${term}`}</Text>
            </Text>
            <Text variant="secondary">{GLOSSARY[term].meaning}</Text>
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
}
