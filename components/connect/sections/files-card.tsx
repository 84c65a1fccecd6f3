import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { SourceHeading } from './source-heading';

function ArchiveSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Bring your whole history" onClose={onClose}>
      <RowGroup>
        <ListRow
          title="From Strava"
          subtitle="On Strava's website, open Settings, then My Account, and request a download of your account."
        />
        <ListRow
          title="From Garmin"
          subtitle="On Garmin's website, open your account's data management page and choose Export Your Data."
        />
      </RowGroup>
      <Text variant="secondary">
        A link to a ZIP file comes by email. Add that file here as it is. Only the rides are kept, without
        their GPS tracks.
      </Text>
    </Sheet>
  );
}

export function FilesCard({ isOnline, onPick }: { isOnline: boolean; onPick: () => void }): ReactNode {
  const [isHelping, setIsHelping] = useState(false);
  return (
    <Card className="gap-3">
      <SourceHeading icon="document-outline" name="Ride files" note="FIT, TCX, GPX or an export archive" />
      <Text variant="secondary">
        Add one ride or years of them. A ride that is already here is never counted twice.
      </Text>
      <View className="-mb-2 gap-1">
        <Button variant="quiet" icon="add" label="Add a ride file" disabled={!isOnline} onPress={onPick} />
        <Button variant="plain" label="How to get an export archive" onPress={() => setIsHelping(true)} />
      </View>
      {isHelping && <ArchiveSheet onClose={() => setIsHelping(false)} />}
    </Card>
  );
}
