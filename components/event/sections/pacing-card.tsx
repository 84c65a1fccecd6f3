import type { ReactNode } from 'react';
import { View } from 'react-native';

import { courseLength, describePace, eventAdvice } from '@/components/training/events/event-words';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { FoldedRows, Table, TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { Profile } from '@/contract/account';
import type { RiderEvent } from '@/contract/events';
import { isBunchRace } from '@/domain/events/event';
import { formatEffort } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { formatMeasure } from '@/lib/format/units';

const SHOWN_CLIMBS = 6;

interface PaceRowProps {
  number?: number;
  title: string;
  subtitle: string;
  figure: string;
  detail: string;
}

function PaceRow({ number, title, subtitle, figure, detail }: PaceRowProps): ReactNode {
  return (
    <TableRow>
      {number !== undefined && (
        <View className="mr-2 min-h-5 min-w-5 items-center justify-center rounded-full bg-ink px-1">
          <Text variant="axis" weight="bold" tone="onInk">
            {number}
          </Text>
        </View>
      )}
      <View className="shrink grow basis-32">
        <Text variant="secondary" weight="bold" tone="ink">
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      <View className="ml-auto items-end">
        <Text tabular variant="rowTitle">
          {figure}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </TableRow>
  );
}

export function PacingCard({
  event,
  profile: { units, isByFeel },
}: {
  event: RiderEvent;
  profile: Profile;
}): ReactNode {
  const { pacing, expected } = event;
  const along = (metres: number): string => formatMeasure(courseLength(units, metres));
  return (
    <Card className="gap-2">
      <CardTitle title={pacing?.climbs.length ? 'Pace the climbs' : 'Pace the day'} />
      <Text variant="secondary">{eventAdvice(event)}</Text>
      {pacing && expected && (
        <Table>
          <PaceRow
            title="Start to finish"
            subtitle={isBunchRace(event) ? 'A guide: the bunch sets the pace' : 'Your overall effort'}
            {...describePace(pacing.overall, expected.movingSec, isByFeel)}
          />
          {pacing.anyClimbs.map(({ sec, target }) => (
            <PaceRow
              key={sec}
              title={`A climb of ${sec / 60} min`}
              subtitle="At most"
              {...describePace(target, sec, isByFeel)}
            />
          ))}
          <FoldedRows limit={SHOWN_CLIMBS} noun="climbs">
            {pacing.climbs.map(({ startM, lengthM, gainM, sec, target }, index) => (
              <PaceRow
                key={startM}
                number={index + 1}
                title={`${along(lengthM)} at ${Math.round((1000 * gainM) / lengthM) / 10}%`}
                subtitle={joinFacts(
                  `From ${startM === 0 ? 'the start' : along(startM)}`,
                  `about ${formatEffort(Math.ceil(sec / 60) * 60)}`,
                )}
                {...describePace(target, sec, isByFeel)}
              />
            ))}
          </FoldedRows>
        </Table>
      )}
    </Card>
  );
}
