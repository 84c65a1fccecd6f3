import { type ReactNode, startTransition, use, useEffect, useState } from 'react';

import { type KeptRide, keptRide, THIS_TAB, useKeptRideStore } from '@/lib/player/kept-rides';
import { closePlayer } from '@/lib/player/open-player';
import { deviceClock } from '@/lib/player/ride-clock';
import { createRideRunner, type RideRunner } from '@/lib/player/ride-runner';
import { createSensors } from '@/lib/sensors/sensors';
import { ServicesContext } from '@/lib/services';
import { showFailure } from '@/lib/toast';

import { RidingScreen } from './riding-screen';
import { StartSheet } from './start-sheet';

/** Of two browser tabs open on one ride, the one that last wrote it carries on. */
function useYieldToOtherTabs({ id, riddenSec }: KeptRide): void {
  const isTaken = useKeptRideStore(({ rides }) =>
    rides.some(
      (kept) => kept.id === id && kept.tab !== THIS_TAB && (kept.isFinished || kept.riddenSec !== riddenSec),
    ),
  );
  useEffect(() => {
    if (isTaken) closePlayer();
  }, [isTaken]);
}

interface PlayerProps {
  ride: KeptRide;
  /** Says whether the player fills the window. */
  onCover: (isCovering: boolean) => void;
}

export function Player({ ride: opened, onCover }: PlayerProps): ReactNode {
  // After a crash the player mounts again, and must carry on from what was stored since it opened.
  const [ride] = useState(() => keptRide(opened.id) ?? opened);
  const { bluetooth = null, rideClock = deviceClock } = use(ServicesContext);
  const [sensors] = useState(() => createSensors(bluetooth, rideClock.now));
  const [runner, setRunner] = useState<RideRunner>();
  useYieldToOtherTabs(ride);

  useEffect(() => {
    void sensors.open();
    return () => void sensors.close();
  }, [sensors]);

  useEffect(() => {
    if (!runner) return;
    runner.resume();
    onCover(true);
    return () => {
      runner.stop();
      onCover(false);
    };
  }, [runner, onCover]);

  function start(): void {
    createRideRunner(ride, sensors, rideClock).then(
      (created) => startTransition(() => setRunner((first) => first ?? created)),
      showFailure,
    );
  }

  return runner ? (
    <RidingScreen ride={ride} runner={runner} sensors={sensors} />
  ) : (
    <StartSheet ride={ride} sensors={sensors} onStart={start} />
  );
}
