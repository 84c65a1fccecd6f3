import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConnectionNote } from '@/components/ui/connection-note';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { usePreview } from '@/hooks/use-preview';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';

import { PreviewCard } from '../effects';
import { Pills } from '../pills';
import type { ActionSheetProps } from './action-sheet-props';

const ROUND_MINUTES = [20, 30, 40, 45, 50, 60, 75, 90, 105, 120, 150, 180, 210, 240, 300, 360, 420, 480];
/** Times are offered up to three hours, or to twice the workout's where that is more. */
const OFFERED_UP_TO_MINUTES = 180;

export function ResizeSheet({ workout, onClose }: ActionSheetProps): ReactNode {
  const planned = Math.round(workout.plannedSec / 60);
  const [minutes, setMinutes] = useState(planned);
  const input = { params: { id: workout.id }, body: { minutes } };
  const preview = usePreview(minutes === planned ? null : { route: 'resizeWorkout', input }, {
    message: `Refitted to ${formatDuration(minutes * 60)}.`,
    onDone: onClose,
  });
  const offered = ROUND_MINUTES.filter((each) => each <= Math.max(OFFERED_UP_TO_MINUTES, 2 * planned));

  return (
    <Sheet
      isTall
      title="How long have you got?"
      subtitle={joinFacts(workout.title, formatDuration(workout.plannedSec))}
      onClose={onClose}
      footer={
        <>
          <ConnectionNote error={preview.error} />
          <Button label="Save" {...preview.save} />
        </>
      }
    >
      <Text variant="secondary">
        Your coach refits the workout to that time, and keeps as much of its purpose as fits.
      </Text>
      <Pills
        label="Time"
        perRow={4}
        options={offered.map((value) => ({ value, label: formatDuration(value * 60) }))}
        value={minutes}
        onChange={setMinutes}
      />
      <PreviewCard preview={preview} />
    </Sheet>
  );
}
