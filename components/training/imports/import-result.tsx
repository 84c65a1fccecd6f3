import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { ImportedFile } from '@/contract/imports';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatCount } from '@/lib/format/numbers';

import { byOutcome, tallyFiles } from './import-words';
import { ImportedFileRow } from './imported-file-row';

const LISTED_FILES = 3;

export function ImportResult({
  files,
  onDismiss,
}: {
  files: ImportedFile[];
  onDismiss: () => void;
}): ReactNode {
  const { added, duplicate, refused } = byOutcome(files);
  const tally = tallyFiles(files);
  useAnnouncement(tally);

  return (
    <Card outlined className="gap-3">
      <View className="-my-2">
        <View className="-mr-3 flex-row items-center pb-1">
          <Text role="alert" variant="rowTitle" className="flex-1 py-2">
            {tally}
          </Text>
          <IconButton plain icon="close" label="Dismiss import result" onPress={onDismiss} />
        </View>
        {[...refused, ...added, ...duplicate].slice(0, LISTED_FILES).map((file, index) => (
          <ImportedFileRow key={index} file={file} />
        ))}
      </View>
      {files.length > LISTED_FILES && (
        <Button
          variant="quiet"
          label={`See all ${formatCount(files.length, 'file')}`}
          onPress={() => router.navigate('/imported-files')}
        />
      )}
    </Card>
  );
}
