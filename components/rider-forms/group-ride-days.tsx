import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { DayAvailability } from '@/domain/rider';

import { WEEKDAY_NAMES } from './wording';

interface GroupRideDaysProps {
  days: DayAvailability[];
  onChange: (day: DayAvailability) => void;
}

export function GroupRideDays({ days, onChange }: GroupRideDaysProps): ReactNode {
  return (
    <Field label="Any regular group rides?" hint="They have no targets or score, and count as hard days.">
      <View className="flex-row flex-wrap gap-2">
        {days.map((day) => {
          const { weekday, isGroupRide } = day;
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={`Group ride on ${WEEKDAY_NAMES[weekday]}`}
              aria-checked={isGroupRide}
              onPress={() => onChange({ ...day, isGroupRide: !isGroupRide })}
              className={`flex-row items-center gap-1.5 rounded-full border-2 px-3.5 ${isGroupRide ? 'border-ink bg-page' : 'border-well bg-well'}`}
            >
              {isGroupRide && <Icon name="checkmark-circle" size={18} />}
              <Text variant="secondary" weight="bold" tone="ink">
                {WEEKDAY_NAMES[weekday].slice(0, 3)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
