import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LegendKey } from '@/components/charts/legend-key';
import { ADD_RIDES } from '@/components/training/links';
import { OfferQuestion } from '@/components/training/offers/ability-offer';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { ThresholdEntry } from '@/contract/fitness';
import type { ReplyOf } from '@/contract/routes';
import { LEAST_CHANGE } from '@/domain/ability/offer';
import type { DatedValue } from '@/domain/ability/report';
import { thresholdsOn } from '@/domain/load/thresholds';

import { TrendChart } from './trend-chart';

function inUseOver(estimates: DatedValue[], newestFirst: ThresholdEntry[]): DatedValue[] {
  const entries = [...newestFirst].reverse();
  const [from, to] = [estimates[0].date, estimates[estimates.length - 1].date];
  const changes = entries
    .map(({ effectiveDate }) => effectiveDate)
    .filter((date) => date > from && date < to);
  return [from, ...changes, to].flatMap((date) => {
    const value = thresholdsOn(entries, date).ftpW;
    return value ? { date, value } : [];
  });
}

function describeEstimate(estimated: number | null, ftpW: number): string {
  if (!estimated) return 'Once five rides have power, your FTP is estimated from them, with no test.';
  if (estimated === ftpW) return 'Nothing in your rides points to a different FTP.';
  return Math.abs(estimated / ftpW - 1) < LEAST_CHANGE
    ? `Your rides suggest ${estimated} W, too near the ${ftpW} W in use to be worth a change.`
    : `Your rides suggest ${estimated} W${estimated < ftpW ? ', which reads low if few of them were hard' : ''}. Your targets stay on ${ftpW} W.`;
}

interface FtpCardProps {
  ability: ReplyOf<'getAbility'>;
  ftpW: number;
  /** Newest first. */
  entries: ThresholdEntry[];
}

export function FtpCard({
  ability: { estimatedFtpW, estimateHistory, offer },
  ftpW,
  entries,
}: FtpCardProps): ReactNode {
  const hasTrend = estimateHistory.length > 1;
  return (
    <Card className="gap-3">
      <CardTitle title="FTP" unit={hasTrend ? 'W' : undefined}>
        {hasTrend && (
          <View className="flex-row gap-3">
            <LegendKey label="Estimated" mark="h-0.5 bg-ctl" />
            <LegendKey label="In use" mark="h-0.5 bg-ink" />
          </View>
        )}
      </CardTitle>
      {hasTrend ? (
        <TrendChart
          name="Estimated FTP"
          series={estimateHistory}
          reference={inUseOver(estimateHistory, entries)}
        />
      ) : (
        <View className="flex-row flex-wrap gap-x-8">
          <Stat size="title" value={ftpW} unit="W" label="In use" />
          {estimatedFtpW !== null && <Stat size="title" value={estimatedFtpW} unit="W" label="Estimated" />}
        </View>
      )}
      <View className="gap-2 border-t border-line pt-3">
        {offer?.kind === 'ftp' ? (
          <OfferQuestion offer={offer} />
        ) : (
          <>
            <Text variant="secondary">{describeEstimate(estimatedFtpW, ftpW)}</Text>
            {!estimatedFtpW && <Button variant="quiet" {...ADD_RIDES} />}
          </>
        )}
      </View>
    </Card>
  );
}
