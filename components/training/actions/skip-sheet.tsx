import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { skipReasonField, TIRED_REASON } from '@/contract/workouts';
import { skip } from '@/lib/offline/workout-action';

import type { ActionSheetProps } from './action-sheet-props';

const COMMON_REASONS = [TIRED_REASON, 'No time', 'Weather'];
const skipSchema = z.object({ reason: skipReasonField });

export function SkipSheet({ workout, onAction, onClose }: ActionSheetProps): ReactNode {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(skipSchema),
    defaultValues: { reason: '' },
  });
  const submit = handleSubmit(({ reason }) => onAction(skip(workout, reason || null)));

  return (
    <Sheet
      title="Skip this workout"
      subtitle={workout.title}
      onClose={onClose}
      footer={<Button label="Skip workout" onPress={submit} />}
    >
      <Text variant="secondary">
        {workout.isKey
          ? 'Your progress is kept. A key workout moves to a day in the next week, if one is safe for it.'
          : 'Your progress is kept, and the rest of the plan carries on.'}
      </Text>
      <TextField
        control={control}
        name="reason"
        label="Reason (optional)"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <View className="flex-row flex-wrap gap-2">
        {COMMON_REASONS.map((reason) => (
          <Button
            key={reason}
            variant="quiet"
            className="grow"
            label={reason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </View>
    </Sheet>
  );
}
