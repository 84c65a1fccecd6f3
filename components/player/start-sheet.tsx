import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { formatClock, formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { forgetRide, isResumable, keepRide, type KeptRide } from '@/lib/player/kept-rides';
import { closePlayer, openFinish } from '@/lib/player/open-player';
import type { Sensors } from '@/lib/sensors/sensors';

import { EndDialog } from './end-dialog';
import { SensorCards } from './sections/sensor-cards';
import { useHasPairedSensor } from './use-sensors';

interface StartSheetProps {
  ride: KeptRide;
  sensors: Sensors;
  onStart: () => void;
}

/** Before a ride, and before taking up one that was cut short. */
export function StartSheet({ ride, sensors, onStart }: StartSheetProps): ReactNode {
  const { workout, riddenSec } = ride;
  const isBegun = riddenSec > 0;
  const hasPaired = useHasPairedSensor(sensors);
  const [isTooOld] = useState(() => isBegun && !isResumable(ride));
  const [isEnding, setIsEnding] = useState(isTooOld);

  function startWithoutSensors(): void {
    void sensors.close();
    onStart();
  }

  function saveAsRidden(): void {
    void keepRide({ ...ride, isFinished: true });
    void openFinish(ride);
  }

  if (isEnding) {
    return (
      <EndDialog
        title={`Save ${workout.title}?`}
        progress={ride}
        cancelLabel="Not now"
        onSave={saveAsRidden}
        onDiscard={() => void forgetRide(ride.id).finally(closePlayer)}
        onClose={isTooOld ? closePlayer : () => setIsEnding(false)}
      />
    );
  }
  return (
    <Sheet
      isTall
      title={isBegun ? 'Resume your ride?' : 'Your sensors'}
      subtitle={joinFacts(
        workout.title,
        isBegun ? `${formatClock(riddenSec)} ridden` : formatDuration(workout.plannedSec),
      )}
      onClose={closePlayer}
      footer={
        <>
          {isBegun && <Button variant="plain" label="Save or discard it" onPress={() => setIsEnding(true)} />}
          {!isBegun && hasPaired && (
            <Button variant="plain" label="Ride without sensors" onPress={startWithoutSensors} />
          )}
          <Button
            icon="play"
            label={isBegun ? 'Resume' : hasPaired ? 'Start' : 'Start without sensors'}
            onPress={onStart}
          />
        </>
      }
    >
      <SensorCards sensors={sensors} workout={workout} />
    </Sheet>
  );
}
