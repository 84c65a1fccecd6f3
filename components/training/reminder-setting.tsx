import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useReminder } from '@/hooks/use-ability';

const USUAL_HOUR = 7;

export function ReminderSetting(): ReactNode {
  const [hour, setHour] = useReminder();
  return (
    <>
      <SwitchRow
        icon="alarm-outline"
        title="Workout reminder"
        subtitle="On days with a workout still to ride"
        value={typeof hour === 'number'}
        disabled={hour === undefined}
        onChange={(isOn) => setHour(isOn ? USUAL_HOUR : null)}
      />
      {typeof hour === 'number' && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-3 pl-[34px]">
          <Text variant="secondary">Remind me at</Text>
          <Stepper
            label="the reminder's hour"
            value={hour}
            onChange={setHour}
            min={0}
            max={23}
            step={1}
            format={(value) => `${String(value).padStart(2, '0')}:00`}
          />
        </View>
      )}
    </>
  );
}
