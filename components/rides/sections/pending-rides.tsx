import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import { FEEL_WORDS } from '@/domain/ride/feel';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import type { QueuedAction } from '@/lib/offline/action';

import { DayMark } from './ride-row';

/** Rides logged by hand that haven't reached the server, newest first. */
export function PendingRides({ logs }: { logs: QueuedAction<'logRide'>[] }): ReactNode {
  return [...logs].reverse().map(({ actionId, input: { body } }) => (
    <View key={actionId} accessible className="flex-row items-center gap-2.5">
      <DayMark date={body.date} />
      <View className="flex-1 rounded-row border border-dashed border-caution bg-card py-2.5 pl-3.5 pr-3">
        <Text variant="rowTitle" numberOfLines={2}>
          {body.name ?? 'Ride'}
        </Text>
        <Text variant="caption" tone="soft">
          {joinFacts(formatDuration(Number(body.minutes) * 60), FEEL_WORDS[body.feel])}
        </Text>
        <StatusMark icon="cloud-upload-outline" tone="caution" label="Waiting to sync" />
      </View>
    </View>
  ));
}
