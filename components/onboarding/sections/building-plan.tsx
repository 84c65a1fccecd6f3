import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { PERSONAS } from '@/domain/plan/personas';
import type { PersonaId } from '@/domain/rider';

export function BuildingPlan({ personaId, wait }: { personaId: PersonaId; wait?: string | null }): ReactNode {
  return (
    <View className="grow justify-center gap-8">
      <View className="items-center gap-1">
        <View className="mb-4 h-20 w-20 items-center justify-center rounded-full bg-accentWash">
          <Spinner large tone="accent" label="Building your plan" />
        </View>
        <Text role="heading" variant="headline" className="text-center">
          Building your plan
        </Text>
        <Text tone="soft" className="text-center">
          {wait ?? `${PERSONAS[personaId].name} is on it.`}
        </Text>
      </View>
      <RowGroup>
        <ListRow icon="flag-outline" title="The season" subtitle="Worked back from your goal" />
        <ListRow icon="calendar-clear-outline" title="Each week" subtitle="Fitted to the time you have" />
        <ListRow
          icon="shield-checkmark-outline"
          title="A safety check"
          subtitle="Of load, rest and every interval"
        />
      </RowGroup>
    </View>
  );
}
