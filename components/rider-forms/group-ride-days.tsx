import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WEEKDAY_NAMES } from '@/domain/calendar';
import type { DayAvailability } from '@/domain/rider';

interface GroupRideDaysProps {
  days: DayAvailability[];
  onChange: (day: DayAvailability) => void;
}

export function GroupRideDays({ days, onChange }: GroupRideDaysProps): ReactNode {
  return (
    <Field label="Any regular group rides?" hint="They are never scored, and count as hard days.">
      <View className="flex-row flex-wrap gap-1.5">
        {days.map((day) => {
          const { weekday, isGroupRide } = day;
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={`Group ride on ${WEEKDAY_NAMES[weekday]}`}
              aria-checked={isGroupRide}
              onPress={() => onChange({ ...day, isGroupRide: !isGroupRide })}
              className={`max-w-20 grow items-center justify-center rounded-full px-1.5 ${isGroupRide ? 'bg-ink' : 'bg-well'}`}
            >
              <Text variant="secondary" weight="bold" tone={isGroupRide ? 'onInk' : 'ink'}>
                {WEEKDAY_NAMES[weekday].slice(0, 3)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
