import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Stat } from '@/components/ui/stat';
import { extendStep, INTENSITY_PCT, skipStep, trimIntensity } from '@/domain/player/progress';
import { useIsNarrow } from '@/hooks/use-room-for-text';
import type { RideRunner } from '@/lib/player/ride-runner';

const TRIM_PCT = 2;

interface RideControlsProps {
  runner: RideRunner;
  /** Null where the workout has no targets to trim. */
  intensityPct: number | null;
  isRiding: boolean;
  isPastEnd: boolean;
  onFinish: () => void;
}

export const RideControls = memo(function RideControls({
  runner,
  intensityPct,
  isRiding,
  isPastEnd,
  onFinish,
}: RideControlsProps): ReactNode {
  // Without it the row still fits on one line.
  const hasIcon = !useIsNarrow();
  const trim = (byPct: number): void => runner.bend((progress) => trimIntensity(progress, byPct));
  const pausing: Action = isRiding
    ? { icon: 'pause', label: 'Pause', onPress: runner.pause }
    : { icon: 'play', label: isPastEnd ? 'Ride on' : 'Resume', onPress: runner.resume };
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        {intensityPct !== null && (
          <View className="flex-row items-center gap-1">
            <IconButton
              icon="remove"
              label="Easier"
              disabled={intensityPct <= INTENSITY_PCT.min}
              onPress={() => trim(-TRIM_PCT)}
            />
            <Stat className="min-w-[60px] items-center" value={`${intensityPct}%`} label="Intensity" />
            <IconButton
              icon="add"
              label="Harder"
              disabled={intensityPct >= INTENSITY_PCT.max}
              onPress={() => trim(TRIM_PCT)}
            />
          </View>
        )}
        <View className="grow flex-row gap-2">
          {isPastEnd ? (
            <Button variant="quiet" className="grow" {...pausing} />
          ) : (
            <>
              <Button
                variant="quiet"
                className="grow"
                label="+1 min"
                spokenLabel="+1 min to this step"
                onPress={() => runner.bend(extendStep)}
              />
              <Button
                variant="quiet"
                className="grow"
                icon={hasIcon ? 'play-skip-forward-outline' : undefined}
                label="Skip"
                spokenLabel="Skip step"
                onPress={() => runner.bend(skipStep)}
              />
            </>
          )}
        </View>
      </View>
      <Button {...(isPastEnd ? { icon: 'flag', label: 'Finish', onPress: onFinish } : pausing)} />
    </View>
  );
});
