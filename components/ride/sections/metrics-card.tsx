import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GlossaryButton } from '@/components/training/glossary-button';
import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import type { Ride } from '@/contract/rides';
import type { Units } from '@/domain/rider';
import { formatDuration } from '@/lib/format/durations';
import { distanceIn, elevationIn } from '@/lib/format/units';

const CELL = 'w-1/2 min-[375px]:w-1/3';

export function MetricsCard({ ride, units }: { ride: Ride; units: Units }): ReactNode {
  const { avgPower, np, avgHr, avgCadence, distanceM } = ride;
  return (
    <Card className="flex-row items-start">
      <View className="flex-1 flex-row flex-wrap gap-y-3">
        <Stat className={CELL} label="Duration" value={formatDuration(ride.durationSec)} />
        {distanceM > 0 && <Stat className={CELL} label="Distance" {...distanceIn(units, distanceM)} />}
        {ride.elevationM > 0 && (
          <Stat className={CELL} label="Climbing" {...elevationIn(units, ride.elevationM)} />
        )}
        {avgPower !== null && <Stat className={CELL} label="Average" value={avgPower} unit="W" />}
        {np !== null && <Stat className={CELL} label="Normalized" value={np} unit="W" />}
        {avgHr !== null && <Stat className={CELL} label="Heart rate" value={avgHr} unit="bpm" />}
        {avgCadence !== null && <Stat className={CELL} label="Cadence" value={avgCadence} unit="rpm" />}
      </View>
      <GlossaryButton terms={['TSS', '0–100', 'NP', 'IF', 'FTP']} />
    </Card>
  );
}
