import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GlossaryButton } from '@/components/training/glossary-button';
import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import type { Ride } from '@/contract/rides';
import type { Units } from '@/domain/rider';
import { useIsCramped, useIsOneColumn } from '@/hooks/use-room-for-text';
import { formatDuration } from '@/lib/format/durations';
import { distanceIn, elevationIn } from '@/lib/format/units';

export function MetricsCard({ ride, units }: { ride: Ride; units: Units }): ReactNode {
  const { avgPower, np, avgHr, avgCadence, distanceM } = ride;
  const isCramped = useIsCramped();
  const cell = useIsOneColumn() ? 'w-full' : isCramped ? 'w-1/2' : 'w-1/2 min-[375px]:w-1/3';
  return (
    <Card className="flex-row items-start">
      <View className="flex-1 flex-row flex-wrap gap-y-3">
        <Stat className={cell} label="Duration" value={formatDuration(ride.durationSec)} />
        {distanceM > 0 && <Stat className={cell} label="Distance" {...distanceIn(units, distanceM)} />}
        {ride.elevationM > 0 && (
          <Stat className={cell} label="Climbing" {...elevationIn(units, ride.elevationM)} />
        )}
        {avgPower !== null && <Stat className={cell} label="Average" value={avgPower} unit="W" />}
        {np !== null && <Stat className={cell} label="Normalized" value={np} unit="W" />}
        {avgHr !== null && <Stat className={cell} label="Heart rate" value={avgHr} unit="bpm" />}
        {avgCadence !== null && <Stat className={cell} label="Cadence" value={avgCadence} unit="rpm" />}
      </View>
      <GlossaryButton terms={['TSS', '0–100', 'NP', 'IF', 'FTP']} />
    </Card>
  );
}
