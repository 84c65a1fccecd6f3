import { type ReactNode, useState } from 'react';

import { ADD_RIDES } from '@/components/training/links';
import { OfferQuestion } from '@/components/training/offers/ability-offer';
import { type ThresholdEdit, ThresholdSheet } from '@/components/training/thresholds/threshold-sheet';
import { Card } from '@/components/ui/card';
import { Deferred } from '@/components/ui/deferred';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { FitnessRange } from '@/contract/fitness';
import { THRESHOLD_KINDS } from '@/domain/load/thresholds';
import { useAbility } from '@/hooks/use-ability';
import { useProfile } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useFitness, useThresholds } from '@/hooks/use-progress';

import { FitnessCard } from './sections/fitness-card';
import { ThresholdHistory } from './sections/threshold-history';

const RANGES: Record<FitnessRange, string> = { '6w': '6 weeks', '3m': '3 months', '1y': '1 year' };

export function FitnessTab(): ReactNode {
  const [range, setRange] = useState<FitnessRange>('6w');
  const [edit, setEdit] = useState<ThresholdEdit | null>(null);
  const fitness = useFitness(range);
  const thresholds = useThresholds();
  const ability = useAbility();
  const offer = ability.data?.offer;
  const today = useCurrentDate();
  const { ftpW, isByFeel } = useProfile();
  const kindsInUseFirst = ftpW ? THRESHOLD_KINDS : [...THRESHOLD_KINDS].reverse();

  return (
    <>
      <SegmentedControl label="Range" options={RANGES} value={range} onChange={setRange} />
      <QueryView query={fitness} skeleton={[420, 140]}>
        {(report) => (
          <>
            <FitnessCard report={report} />
            {report.current.ctl === 0 && (
              <Notice
                icon="bicycle-outline"
                title="Start from your real fitness"
                message="Bring in your recent rides, and this chart fills in at once."
                actions={[ADD_RIDES]}
              />
            )}
            <Deferred>
              {offer && offer.kind !== 'level' && (
                <Card outlined>
                  <OfferQuestion offer={offer} />
                </Card>
              )}
              <QueryView query={thresholds} isWaiting={ability.isLoading} skeleton={[140]}>
                {({ entries }) =>
                  kindsInUseFirst.map((kind) => (
                    <ThresholdHistory
                      key={kind}
                      kind={kind}
                      entries={isByFeel ? [] : entries.filter((entry) => entry.kind === kind)}
                      today={today}
                      onEdit={(entry) => setEdit({ kind, entry })}
                    />
                  ))
                }
              </QueryView>
            </Deferred>
          </>
        )}
      </QueryView>
      {edit && <ThresholdSheet {...edit} onClose={() => setEdit(null)} />}
    </>
  );
}
