import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { ProgressBar } from '@/components/ui/progress-bar';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { ExecutionScore } from '@/domain/score/execution-score';
import { formatCount } from '@/lib/format/numbers';

import { ScoreRing } from './score-ring';

function SubScore({ label, points }: { label: string; points: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Text variant="caption" tone="soft" className="min-w-16">
        {label}
      </Text>
      <ProgressBar label={`${label} score`} share={points / 100} className="flex-1" />
      <Text tabular variant="chip" weight="bold" tone="ink" className="min-w-7 text-right">
        {points}
      </Text>
    </View>
  );
}

function WorkDone({
  score: { effortsPlanned, effortsCompleted, didTheWork },
}: {
  score: ExecutionScore;
}): ReactNode {
  if (didTheWork && effortsPlanned === 0) return null;
  const efforts = `${effortsCompleted} of ${formatCount(effortsPlanned, 'effort')} completed`;
  return (
    <View className="gap-1 border-t border-line pt-3">
      {didTheWork ? (
        <StatusMark
          icon="checkmark-circle"
          tone={effortsCompleted === effortsPlanned ? 'good' : 'soft'}
          label={efforts}
        />
      ) : (
        <>
          <StatusMark
            icon="alert-circle"
            tone="caution"
            label={effortsCompleted < effortsPlanned ? efforts : 'Work left undone'}
          />
          <Text variant="caption" tone="soft">
            The main work was not finished, so the workout counts as partly done.
          </Text>
        </>
      )}
    </View>
  );
}

export function ScoreCard({ score }: { score: ExecutionScore }): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <ScoreRing size="large" score={score} />
        <View className="flex-1 gap-[3px]">
          <CardTitle title="Execution Score" />
          <SubScore label={score.basis === 'power' ? 'Power' : 'Heart rate'} points={score.power} />
          <SubScore label="Duration" points={score.duration} />
          <SubScore label="Zones" points={score.zones} />
        </View>
      </View>
      <WorkDone score={score} />
    </Card>
  );
}
