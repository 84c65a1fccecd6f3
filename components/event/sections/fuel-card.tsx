import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCarbs } from '@/components/training/events/event-words';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { DRINK_ML_PER_HOUR, type Fuel } from '@/domain/events/fuel';

function foodAdvice({ carbsG, practisedCarbsG }: Fuel): string {
  if (carbsG === 0) return 'A normal meal two to three hours before is enough.';
  return practisedCarbsG > carbsG
    ? `Eat from the first hour. Go above ${carbsG} g only if you have practised it on long rides.`
    : 'Eat from the first hour, and only food that you have tried on a ride.';
}

export function FuelCard({ fuel }: { fuel: Fuel }): ReactNode {
  return (
    <Card className="gap-2">
      <CardTitle title="Fuel per hour" />
      <View className="flex-row flex-wrap gap-3">
        <Stat className="grow" value={fuel.carbsG ? formatCarbs(fuel) : 'None needed'} label="Carbohydrate" />
        <Stat
          className="grow"
          value={`${DRINK_ML_PER_HOUR.low}–${DRINK_ML_PER_HOUR.high} ml`}
          label="Drink"
        />
      </View>
      <Text variant="secondary">{`${foodAdvice(fuel)} Drink to thirst: more than that is harmful.`}</Text>
      <Text variant="caption">
        This is general guidance. Ask a clinician if you are pregnant, or have diabetes, heart or kidney
        disease or an eating disorder.
      </Text>
    </Card>
  );
}
