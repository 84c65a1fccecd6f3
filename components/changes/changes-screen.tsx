import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { useCurrentDate } from '@/hooks/use-current-date';
import { usePlanChanges } from '@/hooks/use-plan-changes';
import { useUndo } from '@/hooks/use-undo';
import { goBack } from '@/lib/go-back';

import { ChangeCard } from './sections/change-card';

export function ChangesScreen(): ReactNode {
  const query = usePlanChanges();
  const undoing = useUndo();
  const today = useCurrentDate();

  return (
    <PushedScreen title="What changed and why">
      <QueryView query={query} skeleton={[190, 190, 190]}>
        {(changes) =>
          changes.length === 0 ? (
            <EmptyState
              icon="shuffle-outline"
              title="Nothing has changed yet"
              message="Whenever you or your coach changes the plan, it is listed here with the reason."
              action={{ label: 'Back to training', onPress: goBack }}
            />
          ) : (
            changes.map((change) => (
              <ChangeCard
                key={change.id}
                change={change}
                today={today}
                isUndoing={undoing.isPending && undoing.variables === change.id}
                onUndo={() => undoing.mutate(change.id)}
              />
            ))
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label="Show older changes"
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </PushedScreen>
  );
}
