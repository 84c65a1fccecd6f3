import { cleanPoints } from './clean-points';
import { LONG_BREAK_SEC, secondsIn, splitAtBreaks, splitAtPauses } from './pauses';
import type { RecordedPoint, Recording } from './recording';

const MIN_STAGE_SEC = 600;

type RecordingOf<Point> = Omit<Recording, 'points'> & { points: Point[] };

/** Unix seconds. A few minutes between two long breaks are no stage, and stay with the one before. */
function stageStarts({ points, timerStops }: Recording): number[] {
  const spanSec = (points.at(-1)?.time ?? 0) - (points.at(0)?.time ?? 0);
  if (spanSec <= LONG_BREAK_SEC) return [];
  return splitAtBreaks(splitAtPauses(cleanPoints(points), timerStops).runs, LONG_BREAK_SEC)
    .filter((runs) => secondsIn(runs) >= MIN_STAGE_SEC)
    .map(([[first]]) => first.time);
}

/**
 * A ride for each stage of a tour that was recorded in one piece, and otherwise the recording itself.
 * Its points are in time order. The stages share its distance and climbing as they share those points.
 */
export function stagesOf<Point extends RecordedPoint>(tour: RecordingOf<Point>): RecordingOf<Point>[] {
  const [, ...laterStarts] = stageStarts(tour);
  if (laterStarts.length === 0) return [tour];
  const stops = dealByTime(laterStarts, tour.timerStops, (time) => time);
  return dealByTime(laterStarts, tour.points, ({ time }) => time).map((points, stage) => {
    const share = points.length / tour.points.length;
    return {
      ...tour,
      points,
      timerStops: stops[stage],
      timerSec: null,
      distanceM: tour.distanceM && tour.distanceM * share,
      elevationM: tour.elevationM && tour.elevationM * share,
    };
  });
}

/** Cuts `items` before each of `cuts`, giving one part more than there are cuts. Both are in time order. */
export function dealByTime<Item>(cuts: number[], items: Item[], timeOf: (item: Item) => number): Item[][] {
  const parts: Item[][] = [[], ...cuts.map(() => [])];
  let current = 0;
  for (const item of items) {
    while (current < cuts.length && timeOf(item) >= cuts[current]) current++;
    parts[current].push(item);
  }
  return parts;
}
