import { type ReactNode, useCallback, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { MaxTextScale, Text } from '@/components/ui/text';
import { trainerWatts } from '@/domain/player/live-ride';
import { pacingOf } from '@/domain/player/pacing';
import { isWorthSaving, type KeptRide } from '@/lib/player/kept-rides';
import { closePlayer, openFinish } from '@/lib/player/open-player';
import type { RideRunner } from '@/lib/player/ride-runner';
import type { Sensors } from '@/lib/sensors/sensors';

import { EndDialog } from './end-dialog';
import { MainFigure } from './sections/main-figure';
import { ReadingTiles } from './sections/reading-tiles';
import { RideChart } from './sections/ride-chart';
import { RideControls } from './sections/ride-controls';
import { SensorCards } from './sections/sensor-cards';
import { SensorChips } from './sections/sensor-chips';
import { StepHeading } from './sections/step-heading';
import { useHandlebar } from './use-handlebar';
import { useRidingScreen } from './use-riding-screen';

/** In points: the height of all that shares a column with the main figure, with the chart, or with both. */
const BESIDE = { figure: 250, chart: 310, both: 520 };
/** In points: how much of that is text, which grows with the system's text size. */
const TEXT_HEIGHT = 200;
/** Nobody scrolls mid-effort, and any larger the words would push the target off a small phone. */
const MAX_TEXT_SCALE = 1.2;
const LEAST = { figure: 64, chart: 32 };

/** The main figure and the chart take the room that the rest leaves. */
function sizesIn(width: number, height: number): { figure: number; chart: number } {
  const { figure, chart } =
    width > height
      ? {
          figure: Math.min(0.85 * (height - BESIDE.figure), 0.18 * width),
          chart: 0.9 * (height - BESIDE.chart),
        }
      : {
          figure: Math.min(0.52 * (height - BESIDE.both), 0.36 * width),
          chart: 0.34 * (height - BESIDE.both),
        };
  return {
    figure: Math.max(LEAST.figure, Math.round(figure)),
    chart: Math.max(LEAST.chart, Math.round(chart)),
  };
}

interface RidingScreenProps {
  ride: KeptRide;
  runner: RideRunner;
  sensors: Sensors;
}

function Column({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="grow justify-around"
      alwaysBounceVertical={false}
    >
      {children}
    </ScrollView>
  );
}

export function RidingScreen({ ride, runner, sensors }: RidingScreenProps): ReactNode {
  const { workout } = ride;
  const view = useRidingScreen(ride, runner, sensors);
  const { progress, status, remark } = view;
  const [overlay, setOverlay] = useState<'sensors' | 'end' | null>(null);
  const close = (): void => setOverlay(null);
  useHandlebar(() => setOverlay('end'));

  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isSideways = width > height;
  const sizes = sizesIn(
    width - insets.left - insets.right,
    height - insets.top - insets.bottom - (Math.min(fontScale, MAX_TEXT_SCALE) - 1) * TEXT_HEIGHT,
  );

  const finish = useCallback(() => {
    if (!isWorthSaving(runner.state.getState().progress)) setOverlay('end');
    else void runner.finish().then(() => openFinish(ride));
  }, [ride, runner]);

  const topBar = (
    <View className="flex-row items-center gap-2">
      <SensorChips
        sensors={sensors}
        isHolding={trainerWatts(view) !== null}
        onPress={() => setOverlay('sensors')}
      />
      <IconButton icon="close" label="End the ride" onPress={() => setOverlay('end')} />
    </View>
  );
  const steering = (
    <>
      <StepHeading view={view} />
      <MainFigure view={view} size={sizes.figure} />
      <View aria-live="polite" className="min-h-11 justify-center">
        {remark && (
          <Text weight="bold" tone={remark.tone} className="text-center">
            {remark.words}
          </Text>
        )}
      </View>
    </>
  );
  const record = (
    <>
      <ReadingTiles view={view} />
      <RideChart workout={workout} view={view} height={sizes.chart} />
    </>
  );
  const hasTargets = workout.steps.some(
    (step) => pacingOf(workout.family, step, workout.calibration) === 'target',
  );
  const controls = (
    <RideControls
      runner={runner}
      intensityPct={hasTargets ? progress.intensityPct : null}
      isRiding={status === 'riding'}
      isPastEnd={view.isPastEnd}
      onFinish={finish}
    />
  );

  return (
    <View
      role="main"
      className="absolute inset-0 bg-page"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <MaxTextScale value={MAX_TEXT_SCALE}>
        {isSideways ? (
          <View className="flex-1 flex-row gap-6 px-5 py-2">
            <Column>{steering}</Column>
            <View className="min-w-80 flex-1 gap-2">
              {topBar}
              <Column>{record}</Column>
              {controls}
            </View>
          </View>
        ) : (
          <View className="flex-1 gap-2 px-5 py-3">
            {topBar}
            <Column>
              {steering}
              {record}
            </Column>
            {controls}
          </View>
        )}
      </MaxTextScale>
      {overlay === 'sensors' && (
        <Sheet
          isTall
          title="Your sensors"
          subtitle={status === 'riding' ? 'The ride goes on' : undefined}
          onClose={close}
        >
          <SensorCards sensors={sensors} workout={workout} />
        </Sheet>
      )}
      {overlay === 'end' && (
        <EndDialog
          title="End the ride?"
          progress={progress}
          cancelLabel="Keep riding"
          onSave={finish}
          onDiscard={() => void runner.discard().finally(closePlayer)}
          onClose={close}
        />
      )}
    </View>
  );
}
