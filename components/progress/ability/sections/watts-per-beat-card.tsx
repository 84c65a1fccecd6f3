import type { ReactNode } from 'react';

import { GlossaryButton } from '@/components/training/glossary-button';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Text } from '@/components/ui/text';
import type { DatedValue } from '@/domain/ability/report';
import { formatDate } from '@/lib/format/dates';

import { TrendChart } from './trend-chart';

/** Weather and sleep alone move it this much. */
const NOISE_PCT = 2;

function describeTrend(history: DatedValue[]): string {
  const pct = Math.round(100 * (history[history.length - 1].value / history[0].value - 1));
  const since = formatDate(history[0].date, 'long');
  return Math.abs(pct) <= NOISE_PCT
    ? `At the same heart rate, you make about the power that you did on ${since}.`
    : `At the same heart rate, you make ${Math.abs(pct)}% ${pct > 0 ? 'more' : 'less'} power than on ${since}.`;
}

export function WattsPerBeatCard({ history }: { history: DatedValue[] }): ReactNode {
  return (
    <Card className="gap-3">
      <CardTitle title="Watts per beat">
        <GlossaryButton terms={['W/beat']} />
      </CardTitle>
      <TrendChart name="Watts per beat" series={history} decimals={2} />
      <Text variant="secondary">{describeTrend(history)}</Text>
    </Card>
  );
}
