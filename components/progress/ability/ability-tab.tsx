import { type ReactNode, useState } from 'react';

import { OfferQuestion } from '@/components/training/offers/ability-offer';
import { openReview } from '@/components/training/review-row';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { useAbility } from '@/hooks/use-ability';
import { useProfile } from '@/hooks/use-account';
import { useThresholds } from '@/hooks/use-progress';

import { FtpCard } from './sections/ftp-card';
import { HeartRateCard } from './sections/heart-rate-card';
import { LevelsCard } from './sections/levels-card';
import { ShortEffortsCard } from './sections/short-efforts-card';
import { WattsPerBeatCard } from './sections/watts-per-beat-card';
import { ZonesSheet } from './sections/zones-sheet';

export function AbilityTab(): ReactNode {
  const profile = useProfile();
  const { ftpW, thresholdHr, isByFeel } = profile;
  const entries = useThresholds().data?.entries ?? [];
  const [showsZones, setShowsZones] = useState(false);

  return (
    <QueryView query={useAbility()} skeleton={[280, 280, 120]}>
      {(ability) => (
        <>
          {ability.offer && !(ftpW && ability.offer.kind === 'ftp') && (
            <Card outlined>
              <OfferQuestion offer={ability.offer} />
            </Card>
          )}
          {ftpW !== null && <FtpCard ability={ability} ftpW={ftpW} entries={entries} />}
          {ftpW === null && thresholdHr !== null && !isByFeel && (
            <HeartRateCard inUse={thresholdHr} estimated={ability.estimatedThresholdHr} />
          )}
          <LevelsCard levels={ability.levels} />
          <RowGroup>
            <ListRow icon="speedometer-outline" title="Your zones" onPress={() => setShowsZones(true)} />
            <ListRow icon="calendar-clear-outline" title="Last week in review" onPress={openReview} />
          </RowGroup>
          {ability.wattsPerBeat.length > 1 && <WattsPerBeatCard history={ability.wattsPerBeat} />}
          {ability.predictedBests.length > 0 && <ShortEffortsCard bests={ability.predictedBests} />}
          {showsZones && <ZonesSheet profile={profile} onClose={() => setShowsZones(false)} />}
        </>
      )}
    </QueryView>
  );
}
