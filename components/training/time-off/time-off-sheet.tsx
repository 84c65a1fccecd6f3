import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ConnectionNote } from '@/components/ui/connection-note';
import { DateField } from '@/components/ui/date-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { newTimeOffSchema } from '@/contract/plans';
import { daysBetween, earliestOf, type LocalDate, plusDays } from '@/domain/calendar';
import type { TimeOffKind } from '@/domain/rider';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatDateRange } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { showToast } from '@/lib/toast';

import { TIME_OFF_WORDS } from './time-off-words';

const SUGGESTED_DAYS = { ill: 3, away: 7 };
/** Riders often say that they were ill only once they are better. */
const BACKDATED_DAYS = 14;

interface TimeOffSheetProps {
  kind: TimeOffKind;
  /** Today, unless given. */
  firstDay?: LocalDate;
  lastDay?: LocalDate;
  planEnd: LocalDate;
  onClose: () => void;
}

export function TimeOffSheet({ kind, firstDay, lastDay, planEnd, onClose }: TimeOffSheetProps): ReactNode {
  const today = useCurrentDate();
  const isOnline = useIsOnline();
  const adding = useApiMutation('addTimeOff');
  const suggestEnd = (start: LocalDate): LocalDate =>
    earliestOf(plusDays(start, SUGGESTED_DAYS[kind] - 1), planEnd);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(newTimeOffSchema),
    defaultValues: { kind, from: firstDay ?? today, to: lastDay ?? suggestEnd(firstDay ?? today) },
  });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const days = daysBetween(from, to) + 1;
  const dateFields = [
    { name: 'from', label: 'First day', min: plusDays(today, -BACKDATED_DAYS) },
    {
      name: 'to',
      label: 'Last day',
      min: from,
      hint: lastDay ? undefined : 'A guess is fine. You can end it early.',
    },
  ] as const;

  const save = handleSubmit((body) =>
    adding.mutate(
      { body },
      {
        onSuccess() {
          onClose();
          showToast(`Cleared ${formatDateRange(body.from, body.to)}. Your progress is kept.`);
        },
      },
    ),
  );

  return (
    <Sheet
      title={TIME_OFF_WORDS[kind][to < today ? 'report' : 'declaration']}
      onClose={onClose}
      footer={
        <>
          <ConnectionNote error={adding.error} />
          <Button
            label={`Clear ${days > 0 ? formatCount(days, 'day') : 'these days'}`}
            busy={adding.isPending}
            disabled={!isOnline}
            onPress={save}
          />
        </>
      }
    >
      <Text variant="secondary">{TIME_OFF_WORDS[kind].promise}</Text>
      {dateFields.map(({ name, ...dateField }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              {...dateField}
              max={planEnd}
              value={field.value}
              onChange={(date) => {
                field.onChange(date);
                if (name === 'from' && date > to && date <= planEnd) setValue('to', suggestEnd(date));
              }}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
    </Sheet>
  );
}
