import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { ExecutionScore } from '@/domain/score/execution-score';
import { useIsOneColumn, useTextWidth } from '@/hooks/use-room-for-text';
import { formatCount } from '@/lib/format/numbers';
import { BASES } from '@/lib/format/targets';

import { ScoreRing } from './score-ring';

/** In points, at the usual text size. They keep the three bars the same length. */
const LABEL_WIDTH = 68;
const POINTS_WIDTH = 28;

function SubScore({ label, points }: { label: string; points: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="caption" tone="soft" style={{ minWidth: useTextWidth(LABEL_WIDTH) }}>
        {label}
      </Text>
      <ProgressBar label={`${label} score`} share={points / 100} className="flex-1" />
      <Text
        tabular
        variant="chip"
        weight="bold"
        tone="ink"
        className="text-right"
        style={{ minWidth: useTextWidth(POINTS_WIDTH) }}
      >
        {points}
      </Text>
    </View>
  );
}

export function EffortTally({ score }: { score: ExecutionScore }): ReactNode {
  const { effortsPlanned, effortsCompleted, didTheWork } = score;
  const label = `${effortsCompleted} of ${formatCount(effortsPlanned, 'effort')} completed`;
  const isWhole = effortsCompleted === effortsPlanned;
  return didTheWork ? (
    <StatusMark icon="checkmark-circle" tone={isWhole ? 'good' : 'soft'} label={label} />
  ) : (
    <StatusMark icon="alert-circle" tone="caution" label={isWhole ? 'Work left undone' : label} />
  );
}

export function ScoreCard({ score }: { score: ExecutionScore }): ReactNode {
  const isOneColumn = useIsOneColumn();
  return (
    <Card className="gap-3">
      <View className={`items-center gap-4 ${isOneColumn ? '' : 'flex-row'}`}>
        <ScoreRing size="large" score={score} />
        <View className={`gap-[3px] ${isOneColumn ? 'w-full' : 'flex-1'}`}>
          <CardTitle title="Execution Score" />
          <SubScore label={BASES[score.basis].name} points={score.power} />
          <SubScore label="Duration" points={score.duration} />
          <SubScore label="Zones" points={score.zones} />
        </View>
      </View>
      {!score.didTheWork && (
        <View className="gap-1 border-t border-line pt-3">
          <EffortTally score={score} />
          <Text variant="caption" tone="soft">
            The main work was not finished, so the workout counts as partly done.
          </Text>
        </View>
      )}
    </Card>
  );
}
