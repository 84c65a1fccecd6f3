/** The values of a stream without the seconds that hold its `absent` mark. */
export function readingsOf(stream: Int16Array | Uint8Array, absent: number): Int16Array {
  const readings = new Int16Array(stream.length);
  let count = 0;
  for (let sec = 0; sec < stream.length; sec++) if (stream[sec] !== absent) readings[count++] = stream[sec];
  return readings.subarray(0, count);
}

/** The mean over the seconds that have a reading; null when none has. */
export function meanReading(stream: Int16Array | Uint8Array, absent: number): number | null {
  let sum = 0;
  let count = 0;
  for (let sec = 0; sec < stream.length; sec++) {
    if (stream[sec] === absent) continue;
    sum += stream[sec];
    count++;
  }
  return count > 0 ? sum / count : null;
}
