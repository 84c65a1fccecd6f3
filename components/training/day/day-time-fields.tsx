import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STEP_MINUTES } from '@/components/rider-forms/wording';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { RANGES } from '@/domain/rider';
import type { Day, DayTime } from '@/hooks/use-days';
import { formatDuration } from '@/lib/format/durations';

import { DayChoice } from '../choices';

/** For a day that had no time. */
const GROUP_RIDE_MINUTES = 120;

const formatMinutes = (minutes: number): string => (minutes === 0 ? 'None' : formatDuration(minutes * 60));

interface DayTimeFieldsProps {
  day: Day;
  value: DayTime;
  onChange: (time: DayTime) => void;
}

export function DayTimeFields({
  day,
  value: { minutes, isGroupRide },
  onChange,
}: DayTimeFieldsProps): ReactNode {
  const { min, max } = RANGES.dayMinutes;
  const riding = [day, day.usual].find((time) => time.minutes > 0);

  function stepTo(next: number): void {
    if (next >= min) onChange({ minutes: next, isGroupRide });
    else onChange(next > minutes ? { minutes: min, isGroupRide } : { minutes: 0, isGroupRide: false });
  }

  return (
    <RowGroup>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 py-3">
        <View>
          <Text variant="rowTitle">Time this day</Text>
          <Text variant="caption">
            {day.usual.minutes === 0 ? 'Usually a rest day' : `Usually ${formatMinutes(day.usual.minutes)}`}
          </Text>
        </View>
        <Stepper
          label="time this day"
          value={minutes}
          onChange={stepTo}
          min={0}
          max={max}
          step={STEP_MINUTES}
          format={formatMinutes}
        />
      </View>
      <SwitchRow
        icon="people-outline"
        title="Group ride"
        value={isGroupRide}
        onChange={(isOn) => onChange({ minutes: minutes || GROUP_RIDE_MINUTES, isGroupRide: isOn })}
      />
      {riding && (
        <SwitchRow
          icon="moon-outline"
          title="Day off"
          value={minutes === 0}
          onChange={(isOff) =>
            onChange({ minutes: isOff ? 0 : riding.minutes, isGroupRide: !isOff && riding.isGroupRide })
          }
        />
      )}
      {day.setDay && <DayChoice setDay={day.setDay} />}
    </RowGroup>
  );
}
