import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { Connection } from '@/contract/connections';
import { toLocalDate } from '@/domain/calendar';
import { useIsAddingFiles } from '@/hooks/use-ride-upload';
import { formatDate, formatDateRange } from '@/lib/format/dates';
import { SOURCE_NAMES } from '@/lib/format/origins';

import type { SourceControls } from '../use-connect-screen';

type Missed = Connection['missed'][number];

function titleOf({ kind, name, from, to }: Missed): string {
  if (kind === 'ride') return name ?? 'A ride';
  return to
    ? `Any rides on ${formatDateRange(toLocalDate(new Date(from)), toLocalDate(new Date(to)))}`
    : `Any rides since ${formatDate(from, 'short')}`;
}

interface MissedRidesProps {
  connection: Connection;
  controls: SourceControls;
  isOnline: boolean;
}

export function MissedRides({
  connection: { provider, missed },
  controls,
  isOnline,
}: MissedRidesProps): ReactNode {
  const source = SOURCE_NAMES[provider];
  const isOneRide = missed.length === 1 && missed[0].kind === 'ride';
  const isAdding = useIsAddingFiles();
  const button = { variant: 'quiet', className: 'grow', disabled: !isOnline } as const;

  return (
    <View className="gap-3 border-t border-line pt-3">
      <StatusMark icon="alert-circle" tone="caution" label={`Missing from ${source}`} />
      {missed.map((ride, index) => (
        <View key={index} accessible>
          <Text variant="secondary" weight="bold" tone="ink">
            {titleOf(ride)}
          </Text>
          <Text variant="caption">
            {ride.kind === 'ride'
              ? `${formatDate(ride.from, 'shortWithWeekday')}, ${formatDate(ride.from, 'time')}. Its recording didn't arrive.`
              : `${source} doesn't send rides from a time when the link was broken.`}
          </Text>
        </View>
      ))}
      <View className="flex-row flex-wrap gap-2">
        {controls.addFiles && (
          <Button
            {...button}
            icon="add"
            busy={isAdding}
            label={isOneRide ? 'Add the file' : 'Add the files'}
            onPress={controls.addFiles}
          />
        )}
        <Button
          {...button}
          label="Dismiss"
          spokenLabel={`Dismiss what is missing from ${source}`}
          onPress={controls.dismissMissed}
        />
      </View>
    </View>
  );
}
