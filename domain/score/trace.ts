/** A ride's watts or beats, one for each riding second. */
export interface Trace {
  /** NaN where the sensor gave no reading. */
  values: Float64Array;
  /** The mean of the readings from `from` up to `to`; null when there are none. */
  meanOf: (from: number, to: number) => number | null;
}

export function traceOf(stream: Int16Array | Uint8Array, absent: number): Trace {
  const values = new Float64Array(stream.length);
  const sums = new Float64Array(stream.length + 1);
  const counts = new Uint32Array(stream.length + 1);
  stream.forEach((value, second) => {
    const isRead = value !== absent;
    values[second] = isRead ? value : NaN;
    sums[second + 1] = sums[second] + (isRead ? value : 0);
    counts[second + 1] = counts[second] + Number(isRead);
  });

  function meanOf(from: number, to: number): number | null {
    const count = from < to ? counts[to] - counts[from] : 0;
    return count === 0 ? null : (sums[to] - sums[from]) / count;
  }
  return { values, meanOf };
}
