import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { HistoryProgress, isImportingHistory } from '@/components/training/imports/history-progress';
import { ImportStatus } from '@/components/training/imports/import-status';
import { LogRideSheet } from '@/components/training/log-ride-sheet';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { TabScreen } from '@/components/ui/tab-screen';
import { useProfile } from '@/hooks/use-account';
import { usePendingActions } from '@/hooks/use-actions';
import { useIsAddingFiles, useRideUpload } from '@/hooks/use-ride-upload';

import { ListEnd } from './sections/list-end';
import { NoRides } from './sections/no-rides';
import { PendingRides } from './sections/pending-rides';
import { RideList, type RideListRef } from './sections/ride-list';
import { useRidesScreen } from './use-rides-screen';

export function RidesScreen(): ReactNode {
  const { query, older, reachEnd, retryOlder, connections, syncNote } = useRidesScreen();
  const { pickFiles } = useRideUpload();
  const { units } = useProfile();
  const list = useRef<RideListRef>(null);
  const [isLogging, setIsLogging] = useState(false);
  const pendingLogs = usePendingActions('logRide');
  const importing = connections?.filter(isImportingHistory) ?? [];
  const areRidesComing = useIsAddingFiles() || importing.length > 0;
  const hasRides = Boolean(query.data?.length);

  function addFile(): void {
    // The import's progress shows at the top of the list.
    list.current?.scrollToTop();
    pickFiles();
  }

  function logRide(): void {
    list.current?.scrollToTop();
    setIsLogging(true);
  }

  const ways = (
    <View className="flex-row gap-2">
      <IconButton icon="create-outline" label="Log a ride by hand" onPress={logRide} />
      <IconButton icon="add" label="Add a ride file" onPress={addFile} />
    </View>
  );

  const arrivals = (
    <View className="gap-3 pb-1">
      <ImportStatus />
      {importing.map((connection) => (
        <Card outlined key={connection.provider}>
          <HistoryProgress connection={connection} />
        </Card>
      ))}
      <PendingRides logs={pendingLogs} />
    </View>
  );

  return (
    <TabScreen
      title="Rides"
      subtitle={syncNote}
      accessory={(hasRides || pendingLogs.length > 0) && ways}
      scrolls={!hasRides}
    >
      {!hasRides && arrivals}
      <QueryView query={query} skeleton={[80, 80, 80, 80, 80, 80]}>
        {(rides) =>
          hasRides ? (
            <RideList
              ref={list}
              rides={rides}
              units={units}
              header={arrivals}
              footer={<ListEnd older={older} count={rides.length} onRetry={retryOlder} />}
              onEndReached={reachEnd}
            />
          ) : (
            pendingLogs.length === 0 && (
              <NoRides
                connections={connections}
                areComing={areRidesComing}
                onAddFile={addFile}
                onLog={logRide}
              />
            )
          )
        }
      </QueryView>
      {isLogging && <LogRideSheet onClose={() => setIsLogging(false)} />}
    </TabScreen>
  );
}
