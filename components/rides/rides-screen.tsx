import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { HistoryProgress, isImportingHistory } from '@/components/training/imports/history-progress';
import { ImportStatus } from '@/components/training/imports/import-status';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { TabScreen } from '@/components/ui/tab-screen';
import { useProfile } from '@/hooks/use-account';
import { useIsAddingFiles, useRideUpload } from '@/hooks/use-ride-upload';

import { ListEnd } from './sections/list-end';
import { NoRides } from './sections/no-rides';
import { RideList, type RideListRef } from './sections/ride-list';
import { useRidesScreen } from './use-rides-screen';

export function RidesScreen(): ReactNode {
  const { query, older, reachEnd, retryOlder, connections, syncNote } = useRidesScreen();
  const { pickFiles } = useRideUpload();
  const { units } = useProfile();
  const list = useRef<RideListRef>(null);
  const importing = connections?.filter(isImportingHistory) ?? [];
  const areRidesComing = useIsAddingFiles() || importing.length > 0;
  const hasRides = Boolean(query.data?.length);

  function addFile(): void {
    // The import's progress shows at the top of the list.
    list.current?.scrollToTop();
    pickFiles();
  }

  const arrivals = (
    <View className="gap-3 pb-1">
      <ImportStatus />
      {importing.map((connection) => (
        <Card outlined key={connection.provider}>
          <HistoryProgress connection={connection} />
        </Card>
      ))}
    </View>
  );

  return (
    <TabScreen
      title="Rides"
      subtitle={syncNote}
      accessory={hasRides && <IconButton icon="add" label="Add a ride file" onPress={addFile} />}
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
            <NoRides connections={connections} areComing={areRidesComing} onAddFile={addFile} />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
