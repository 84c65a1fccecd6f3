/** A ride's watts or beats, one for each riding second. */
export interface Trace {
  /** NaN where the sensor gave no reading. */
  values: Float64Array;
  /** The mean of the readings from `from` up to `to`; null when there are none. */
  meanOf: (from: number, to: number) => number | null;
}

export function traceOf(stream: ArrayLike<number>, absent: number): Trace {
  const values = new Float64Array(stream.length);
  const sums = new Float64Array(stream.length + 1);
  const counts = new Uint32Array(stream.length + 1);
  for (let second = 0; second < stream.length; second++) {
    const isRead = stream[second] !== absent;
    values[second] = isRead ? stream[second] : NaN;
    sums[second + 1] = sums[second] + (isRead ? stream[second] : 0);
    counts[second + 1] = counts[second] + Number(isRead);
  }

  function meanOf(from: number, to: number): number | null {
    const end = Math.min(to, stream.length);
    const count = from < end ? counts[end] - counts[from] : 0;
    return count === 0 ? null : (sums[end] - sums[from]) / count;
  }
  return { values, meanOf };
}
