import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';

import { BeforeAfterRow } from '@/components/training/before-after';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Table } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { Debrief } from '@/contract/events';
import { ZONE_NAMES } from '@/domain/ability/zone-names';
import type { LocalDate } from '@/domain/calendar';
import { formatDateRange } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';
import { formatCount } from '@/lib/format/numbers';

interface ChangeRowProps {
  label: string;
  before: number | null;
  after: number | null;
  decimals?: number;
}

function ChangeRow({ label, before, after, decimals = 0 }: ChangeRowProps): ReactNode {
  if (after === null) return null;
  return <BeforeAfterRow label={label} before={before?.toFixed(decimals)} after={after.toFixed(decimals)} />;
}

interface SeasonCardProps {
  season: NonNullable<Debrief['season']>;
  end: LocalDate;
  showsFtp: boolean;
}

export function SeasonCard({ season, end, showsFtp }: SeasonCardProps): ReactNode {
  const hasRisenFtp = (season.ftpW.after ?? 0) > (season.ftpW.before ?? 0);
  const hasLowerLevel = season.levels.some(({ before, after }) => (after ?? 0) < (before ?? 0));
  return (
    <Card className="gap-2">
      <CardTitle title="Your season">
        <Text variant="caption">{formatDateRange(season.start, end)}</Text>
      </CardTitle>
      <Text variant="secondary">
        {season.rides > 0
          ? `${formatCount(season.rides, 'ride')}, and ${formatDuration(season.riddenSec)} in the saddle.`
          : 'No rides were recorded.'}
        {hasRisenFtp && hasLowerLevel && ' Levels are measured against your FTP, so raising it lowers them.'}
      </Text>
      <Table>
        {showsFtp && <ChangeRow label="FTP, watts" {...season.ftpW} />}
        <ChangeRow label="Fitness" {...season.ctl} />
        {season.levels.map(({ zone, ...change }) => (
          <ChangeRow key={zone} label={`${upperFirst(ZONE_NAMES[zone])} level`} decimals={1} {...change} />
        ))}
      </Table>
    </Card>
  );
}
