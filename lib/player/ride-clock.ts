/** Often enough that a countdown's seconds look even. */
const TICK_MS = 100;

export interface RideClock {
  /** Unix milliseconds. */
  now(): number;
  /** Says when to look at the time again. Ticks may come late or not at all. Returns the function that stops. */
  onTick(listener: () => void): () => void;
}

export const deviceClock: RideClock = {
  now: () => Date.now(),
  onTick(listener) {
    const timer = setInterval(listener, TICK_MS);
    return () => clearInterval(timer);
  },
};
