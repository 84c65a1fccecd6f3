import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Table } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { ImportedFile } from '@/contract/imports';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatCount } from '@/lib/format/numbers';

import { tallyFiles } from './import-words';
import { ImportedFileRow } from './imported-file-row';

const MOST_LISTED_HERE = 3;

export function ImportResult({
  files,
  uploads,
  onDismiss,
}: {
  files: ImportedFile[];
  uploads: number;
  onDismiss: () => void;
}): ReactNode {
  const [tally, rest] = tallyFiles(files);
  const added = uploads > 1 ? `${tally} from ${uploads} uploads` : tally;
  useAnnouncement(`${added}. ${rest}`);

  return (
    <Card outlined className="gap-3">
      <View className="flex-row items-start gap-3">
        <View accessible role="alert" className="flex-1">
          <Text variant="rowTitle">{added}</Text>
          {rest ? <Text variant="secondary">{rest}</Text> : null}
        </View>
        <View className="-m-2.5">
          <IconButton plain icon="close" label="Dismiss import result" onPress={onDismiss} />
        </View>
      </View>
      {files.length > MOST_LISTED_HERE ? (
        <Button
          variant="quiet"
          label={`See all ${formatCount(files.length, 'file')}`}
          onPress={() => router.navigate('/imported-files')}
        />
      ) : (
        <Table>
          {files.map((file, index) => (
            <ImportedFileRow key={index} file={file} />
          ))}
        </Table>
      )}
    </Card>
  );
}
