import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { LocalDate } from '@/domain/calendar';
import { TIME_OFF_KINDS, type TimeOffKind } from '@/domain/rider';
import { useIsCramped } from '@/hooks/use-room-for-text';

import { TimeOffSheet } from './time-off-sheet';
import { TIME_OFF_WORDS } from './time-off-words';

export function TimeOffButtons({ planEnd }: { planEnd: LocalDate }): ReactNode {
  const [openKind, setOpenKind] = useState<TimeOffKind | null>(null);
  const isCramped = useIsCramped();
  return (
    <View className="flex-row flex-wrap gap-2">
      {TIME_OFF_KINDS.map((kind) => (
        <Button
          key={kind}
          variant="quiet"
          className={isCramped ? 'grow' : 'grow basis-32'}
          icon={TIME_OFF_WORDS[kind].icon}
          label={TIME_OFF_WORDS[kind].declaration}
          onPress={() => setOpenKind(kind)}
        />
      ))}
      {openKind && <TimeOffSheet kind={openKind} planEnd={planEnd} onClose={() => setOpenKind(null)} />}
    </View>
  );
}
