import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function NoteCard({ note, onEdit }: { note: string; onEdit: () => void }): ReactNode {
  return (
    <Card outlined className="gap-1" onPress={onEdit}>
      <Text variant="label">Your note</Text>
      <Text variant="secondary" tone="ink">
        {note}
      </Text>
    </Card>
  );
}
