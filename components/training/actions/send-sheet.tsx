import { compact, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ConnectionNote } from '@/components/ui/connection-note';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { formatRefusal, WORKOUT_FILE_FORMATS, type WorkoutFileFormat } from '@/contract/workout-files';
import { useWorkoutFile } from '@/hooks/use-workout-file';

import type { ActionSheetProps } from './action-sheet-props';

const READERS: Record<WorkoutFileFormat, string> = {
  fit: 'Garmin, Wahoo and other bike computers',
  zwo: 'Zwift and most indoor apps',
  erg: 'Trainer software, in watts',
  mrc: 'Trainer software, in % of FTP',
};

export function SendSheet({ workout, onClose }: ActionSheetProps): ReactNode {
  const file = useWorkoutFile(workout);
  const refusals = WORKOUT_FILE_FORMATS.map((format) => formatRefusal(workout, format));
  const formats = WORKOUT_FILE_FORMATS.filter((_, index) => !refusals[index]);
  return (
    <Sheet title="Send to bike" subtitle={workout.title} onClose={onClose}>
      <RowGroup>
        {formats.map((format) => (
          <ListRow
            key={format}
            title={`${format.toUpperCase()} file`}
            subtitle={READERS[format]}
            trailing={
              file.isPending && file.variables === format ? (
                <Spinner label="Preparing the file" />
              ) : (
                <Icon name="share-outline" />
              )
            }
            onPress={() => file.mutate(format, { onSuccess: onClose })}
          />
        ))}
      </RowGroup>
      <Text variant="caption">
        {uniq(compact(refusals)).join(' ') || 'Each file carries your current targets.'}
      </Text>
      <ConnectionNote error={file.error} />
    </Sheet>
  );
}
