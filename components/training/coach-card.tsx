import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chevron, type IconName } from '@/components/ui/icon';
import { SectionLabel } from '@/components/ui/section-label';

interface CoachCardProps {
  label: string;
  icon: IconName;
  onPress?: () => void;
  children: ReactNode;
}

/** Anything said in the coach's voice. */
export function CoachCard({ label, icon, onPress, children }: CoachCardProps): ReactNode {
  return (
    <Card outlined onPress={onPress} className="gap-1.5">
      <SectionLabel icon={icon} tone="accent">
        {label}
      </SectionLabel>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">{children}</View>
        {onPress && <Chevron />}
      </View>
    </Card>
  );
}
