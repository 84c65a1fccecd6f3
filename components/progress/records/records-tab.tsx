import type { ReactNode } from 'react';

import { Celebrations } from '@/components/training/celebrations/celebrations';
import { ADD_RIDES } from '@/components/training/links';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { useProfile } from '@/hooks/use-account';
import { useRecords } from '@/hooks/use-progress';

import { RecordBoard } from './sections/record-board';

export function RecordsTab(): ReactNode {
  const { units } = useProfile();
  return (
    <QueryView query={useRecords()} skeleton={[280, 130]}>
      {({ records, celebrations }) => (
        <>
          <Celebrations celebrations={celebrations} />
          {records.length > 0 ? (
            <RecordBoard records={records} units={units} />
          ) : (
            <EmptyState
              icon="trophy-outline"
              title="No records yet"
              message="Your first recorded ride sets the marks to beat: distance, climbing and, with a power meter, your best efforts."
              action={ADD_RIDES}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
