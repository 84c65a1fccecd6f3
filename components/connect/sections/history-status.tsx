import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HistoryProgress, isImportingHistory } from '@/components/training/imports/history-progress';
import { tallyOf } from '@/components/training/imports/import-words';
import { ImportedFileRow } from '@/components/training/imports/imported-file-row';
import { FoldedRows } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { Connection } from '@/contract/connections';
import { joinFacts } from '@/lib/format/facts';
import { SOURCE_NAMES } from '@/lib/format/origins';

export function HistoryStatus({ connection }: { connection: Connection }): ReactNode {
  const { provider, givesHistory, history } = connection;
  if (!givesHistory) {
    return (
      <Text variant="secondary">
        {`${SOURCE_NAMES[provider]} shares only new rides. For older ones, add its export archive under Ride files.`}
      </Text>
    );
  }
  if (isImportingHistory(connection)) return <HistoryProgress connection={connection} />;
  if (!history) return null;
  return (
    <View className="gap-2">
      <View accessible>
        <Text variant="caption">Last 90 days</Text>
        <Text variant="secondary" weight="bold" tone="ink">
          {joinFacts(...tallyOf(history.added, history.duplicates, history.refused.length))}
        </Text>
      </View>
      {history.refused.length > 0 && (
        <View>
          <FoldedRows limit={1} noun="refused">
            {history.refused.map((refusal, index) => (
              <ImportedFileRow key={index} file={{ ...refusal, outcome: 'refused' }} />
            ))}
          </FoldedRows>
        </View>
      )}
    </View>
  );
}
