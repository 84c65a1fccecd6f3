import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { InlineError } from '@/components/ui/inline-error';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { SwitchTrack } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WEEKDAY_NAMES } from '@/domain/calendar';
import { type DayAvailability, RANGES } from '@/domain/rider';
import { formatDuration } from '@/lib/format/durations';

import { GroupRideDays } from './group-ride-days';
import { describeWeek, STEP_MINUTES } from './wording';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const NEW_DAY = { minutes: 60, isGroupRide: false };

interface DayRowProps {
  weekday: number;
  /** Undefined for a day off. */
  day: DayAvailability | undefined;
  onChange: (day: DayAvailability | undefined) => void;
}

function DayRow({ weekday, day, onChange }: DayRowProps): ReactNode {
  const name = WEEKDAY_NAMES[weekday];
  return (
    <View className="flex-row flex-wrap items-center justify-end py-1.5">
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={Boolean(day)}
        onPress={() => onChange(day ? undefined : { weekday, ...NEW_DAY })}
        className="grow flex-row items-center gap-2"
      >
        <SwitchTrack isOn={Boolean(day)} />
        <Text variant="rowTitle" tone={day ? 'ink' : 'muted'} className="grow">
          {name.slice(0, 3)}
        </Text>
        {!day && <Text variant="caption">Rest day</Text>}
      </Touchable>
      {day && (
        <Stepper
          label={`${name}'s time`}
          value={day.minutes}
          onChange={(minutes) => onChange({ ...day, minutes })}
          step={STEP_MINUTES}
          format={(minutes) => formatDuration(minutes * 60)}
          {...RANGES.dayMinutes}
        />
      )}
    </View>
  );
}

/** By weekday, what that day has become. Undefined is a day off. */
export type DayEdits = Map<number, DayAvailability | undefined>;

export function editWeek(week: DayAvailability[], edits: DayEdits): DayAvailability[] {
  return WEEKDAY_NAMES.flatMap(
    (_, weekday) =>
      (edits.has(weekday) ? edits.get(weekday) : week.find((day) => day.weekday === weekday)) ?? [],
  );
}

interface WeekEditorProps {
  week: DayAvailability[];
  setDay: (weekday: number, day: DayAvailability | undefined) => void;
}

export function WeekEditor({ week, setDay }: WeekEditorProps): ReactNode {
  const dayOn = (weekday: number): DayAvailability | undefined => week.find((day) => day.weekday === weekday);
  const days = MONDAY_FIRST.flatMap((weekday) => dayOn(weekday) ?? []);

  return (
    <>
      <RowGroup>
        {MONDAY_FIRST.map((weekday) => (
          <DayRow
            key={weekday}
            weekday={weekday}
            day={dayOn(weekday)}
            onChange={(day) => setDay(weekday, day)}
          />
        ))}
        <Text variant="secondary" weight="bold" tone="ink" className="py-3 text-center">
          {days.length > 0 ? describeWeek(days) : 'No training days yet'}
        </Text>
      </RowGroup>
      {days.length > 0 && <GroupRideDays days={days} onChange={(day) => setDay(day.weekday, day)} />}
    </>
  );
}

export function AvailabilityField(): ReactNode {
  const { field, fieldState } = useController<{ availability: DayAvailability[] }, 'availability'>({
    name: 'availability',
  });
  return (
    <>
      <InlineError message={fieldState.error?.message} />
      <WeekEditor
        week={field.value}
        setDay={(weekday, day) => field.onChange(editWeek(field.value, new Map([[weekday, day]])))}
      />
    </>
  );
}
