import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { byOutcome, OUTCOME_LOOKS, tallyFiles } from '@/components/training/imports/import-words';
import { ImportedFileRow } from '@/components/training/imports/imported-file-row';
import { LongList } from '@/components/ui/long-list';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { ImportedFile, ImportOutcome } from '@/contract/imports';
import { useRideImports } from '@/hooks/use-ride-import';
import { joinFacts } from '@/lib/format/facts';

const { added, duplicate, refused } = OUTCOME_LOOKS;
const OUTCOMES = { added: added.label, duplicate: duplicate.label, refused: refused.label };

function FilesByOutcome({ files }: { files: ImportedFile[] }): ReactNode {
  const groups = byOutcome(files);
  const [outcome, setOutcome] = useState<ImportOutcome>(
    (groups.refused.at(0) ?? groups.added.at(0))?.outcome ?? 'duplicate',
  );
  return (
    <>
      <SegmentedControl label="Outcome" options={OUTCOMES} value={outcome} onChange={setOutcome} />
      <LongList
        key={outcome}
        tabIndex={0}
        data={groups[outcome]}
        renderItem={({ item }) => <ImportedFileRow file={item} />}
        ListEmptyComponent={
          <Text variant="secondary" className="py-8 text-center">
            No files here.
          </Text>
        }
      />
    </>
  );
}

export function ImportedFilesScreen(): ReactNode {
  const { files, finishedCount } = useRideImports();
  if (finishedCount === 0) return <Redirect href="/rides" />;
  return (
    <PushedScreen title="Imported files" subtitle={joinFacts(...tallyFiles(files))} scrolls={false}>
      <FilesByOutcome files={files} />
    </PushedScreen>
  );
}
