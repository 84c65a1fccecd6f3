import type { ReactNode } from 'react';

import { THRESHOLD_WORDS } from '@/components/training/thresholds/threshold-words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Chevron } from '@/components/ui/icon';
import { Cell, FoldedRows, Table, TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { ThresholdEntry, ThresholdKind } from '@/contract/fitness';
import type { LocalDate } from '@/domain/calendar';
import { formatDateFrom } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { formatSigned } from '@/lib/format/numbers';

const SOURCES = { manual: 'Entered', detected: 'Detected', estimated: 'Estimated', test: 'Tested' };

interface ThresholdHistoryProps {
  kind: ThresholdKind;
  /** Newest first. */
  entries: ThresholdEntry[];
  today: LocalDate;
  /** Gets the entry to correct, or none for a new one. */
  onEdit: (entry?: ThresholdEntry) => void;
}

export function ThresholdHistory({ kind, entries, today, onEdit }: ThresholdHistoryProps): ReactNode {
  const { title, name, unit, invitation } = THRESHOLD_WORDS[kind];
  if (entries.length === 0) {
    return (
      <Card className="gap-2">
        <CardTitle title={title} />
        <Text variant="secondary">{invitation}</Text>
        <Button variant="quiet" icon="add" label={`Add ${name}`} className="mt-1" onPress={onEdit} />
      </Card>
    );
  }

  return (
    <Card className="gap-3">
      <CardTitle title={`${title} history`}>
        <Button
          variant="plain"
          icon="create-outline"
          label="Edit"
          spokenLabel={`Edit ${name}`}
          className="-my-3"
          onPress={onEdit}
        />
      </CardTitle>
      <Table>
        <FoldedRows limit={4} noun="entries">
          {entries.map((entry, index) => {
            const change = entry.value - (entries.at(index + 1) ?? entry).value;
            return (
              <TableRow key={entry.id} onPress={() => onEdit(entry)}>
                <Cell weight="bold" tone="ink" className="pr-1">{`${entry.value} ${unit}`}</Cell>
                {change !== 0 && (
                  <Cell weight="bold" tone={change > 0 ? 'good' : 'muted'}>
                    {formatSigned(change)}
                  </Cell>
                )}
                <Text variant="caption" className="flex-1 text-right">
                  {joinFacts(SOURCES[entry.source], formatDateFrom(today, entry.effectiveDate, 'short'))}
                </Text>
                <Chevron />
              </TableRow>
            );
          })}
        </FoldedRows>
      </Table>
    </Card>
  );
}
