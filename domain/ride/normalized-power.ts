const WINDOW_SEC = 30;

/**
 * The fourth root of the mean fourth power of every full 30 s rolling mean; under 30 s, the average.
 * `power` holds one value a second, with absent seconds already left out, and is not empty.
 */
export function normalizedPower(power: ArrayLike<number>): number {
  let windowSum = 0;
  let fourthPowers = 0;
  for (let sec = 0; sec < power.length; sec++) {
    windowSum += power[sec];
    if (sec >= WINDOW_SEC) windowSum -= power[sec - WINDOW_SEC];
    if (sec >= WINDOW_SEC - 1) fourthPowers += windowSum * windowSum * windowSum * windowSum;
  }
  if (power.length < WINDOW_SEC) return windowSum / power.length;
  return (fourthPowers / (power.length - WINDOW_SEC + 1)) ** 0.25 / WINDOW_SEC;
}
