import { clamp } from 'es-toolkit';

import { deviceClock, type RideClock } from '@/lib/player/ride-clock';

/** A late tick makes up no more, so that the trainer has its turn to answer. */
const MOST_SEC_AT_ONCE = 5;

export interface FastClock extends RideClock {
  /** Calls back for every second of this clock. Returns the function that stops. */
  onSecond(listener: () => void): () => void;
}

/** Runs up to `speed` times as fast while a ride is under way, a whole second at a time so that none lacks its packets. */
export function createFastClock(switches: { speed: number }): FastClock {
  const listeners = new Set<() => void>();
  let aheadMs = 0;
  let racingMs: number | null = null;
  const now = (): number => racingMs ?? deviceClock.now() + aheadMs;

  return {
    now,
    onTick(onTick) {
      if (switches.speed === 1) return deviceClock.onTick(onTick);
      racingMs = now();
      let tickedMs = deviceClock.now();
      const timer = setInterval(() => {
        const owedSec = Math.round((switches.speed * (deviceClock.now() - tickedMs)) / 1000);
        tickedMs = deviceClock.now();
        for (let left = clamp(owedSec, 1, MOST_SEC_AT_ONCE); left > 0 && racingMs !== null; left--) {
          racingMs += 1000;
          [...listeners, onTick].forEach((listener) => listener());
        }
      }, 1000 / switches.speed);
      return () => {
        clearInterval(timer);
        aheadMs = now() - deviceClock.now();
        racingMs = null;
      };
    },
    onSecond(listener) {
      listeners.add(listener);
      const timer = setInterval(() => racingMs === null && listener(), 1000);
      return () => {
        listeners.delete(listener);
        clearInterval(timer);
      };
    },
  };
}
