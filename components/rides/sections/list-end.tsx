import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/format/numbers';

import type { OlderRides } from '../use-rides-screen';

interface ListEndProps {
  older: OlderRides;
  count: number;
  onRetry: () => void;
}

export function ListEnd({ older, count, onRetry }: ListEndProps): ReactNode {
  return (
    <View className="items-center gap-2 pb-5 pt-3">
      {older === 'none' && <Text variant="caption">{`${formatCount(count, 'ride')} in all`}</Text>}
      {older === 'coming' && <Spinner label="Loading older rides" tone="muted" />}
      {older === 'offline' && <Text variant="caption">Older rides need a connection.</Text>}
      {older === 'failed' && (
        <>
          <Text variant="caption">{"Older rides didn't load."}</Text>
          <Button variant="quiet" label="Load older rides" onPress={onRetry} />
        </>
      )}
    </View>
  );
}
