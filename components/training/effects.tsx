import type { ReactNode } from 'react';
import { View } from 'react-native';

import { POWER_ZONES, zoneFill } from '@/components/charts/zone-colors';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { ActionResult, ShownEffect } from '@/contract/workouts';
import type { Preview } from '@/hooks/use-preview';
import { formatDuration } from '@/lib/format/durations';

import { CoachCard } from './coach-card';

/** A bar is at full width for the longest day listed, or for this if none is longer. */
const FULL_BAR_SEC = 2 * 3600;

/** The days that a change alters, each with a bar as long as its new workout. */
export function Effects({ effects }: { effects: ShownEffect[] }): ReactNode {
  const fullSec = Math.max(FULL_BAR_SEC, ...effects.map(({ after }) => after?.sec ?? 0));
  return effects.map(({ date, headline, detail, after }) => (
    <View key={date} accessible className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="secondary" weight="bold" tone="ink">
          {headline}
        </Text>
        {detail !== '' && <Text variant="caption">{detail}</Text>}
      </View>
      {after && (
        <View className="w-16">
          <View
            className="h-3.5 rounded-bar"
            style={{
              width: `${(100 * after.sec) / fullSec}%`,
              backgroundColor: zoneFill(POWER_ZONES[after.zone]),
            }}
          />
        </View>
      )}
    </View>
  ));
}

export function Warnings({ warnings }: { warnings: string[] }): ReactNode {
  return warnings.map((warning) => (
    <StatusMark key={warning} icon="warning-outline" tone="caution" label={warning} />
  ));
}

function weekWords({ beforeSec, afterSec }: ActionResult['week']): string {
  const [before, after] = [beforeSec, afterSec].map(formatDuration);
  return before === after
    ? `Workouts that week stay at ${after}.`
    : `Workouts that week go from ${before} to ${after}.`;
}

export function PreviewCard({ preview: { result, isWorking } }: { preview: Preview }): ReactNode {
  if (!result && !isWorking) return null;
  return (
    <CoachCard label="What this changes" icon="shuffle-outline">
      <View aria-live="polite" aria-busy={isWorking} className="mt-1 gap-2">
        {result && <Warnings warnings={result.warnings} />}
        {result && <Effects effects={result.effects} />}
        {result?.effects.length === 0 && <Text variant="secondary">No workout changes.</Text>}
        <Text variant="secondary" className={result ? 'mt-1 border-t border-line pt-3' : ''}>
          {result && !isWorking ? weekWords(result.week) : 'Working it out…'}
        </Text>
      </View>
    </CoachCard>
  );
}
