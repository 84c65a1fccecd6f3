import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2 pt-1.5">
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}
