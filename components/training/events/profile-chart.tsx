import { scaleLinear } from 'd3-scale';
import { clamp, orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Circle, G, Polygon, Polyline } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/chart-frame';
import { ChartText, chartTextWidth } from '@/components/charts/chart-text';
import type { RiderEvent } from '@/contract/events';
import type { Climb } from '@/domain/events/event';
import type { Units } from '@/domain/rider';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format/numbers';
import { DISTANCE_UNITS, elevationIn, formatMeasure } from '@/lib/format/units';

import { courseLength } from './event-words';

const HEIGHT = 136;
const PLOT = { top: 26, lowest: 100, foot: 114 };
const BADGE_RADIUS = 10;
const TICK_CLEARANCE = 18;
/** So that a flat course looks flat. */
const LEAST_SPAN_M = 150;

interface ProfilePlotProps {
  profileM: number[];
  lengthM: number;
  climbs: Climb[];
  units: Units;
  width: number;
}

function ProfilePlot({ profileM, lengthM, climbs, units, width }: ProfilePlotProps): ReactNode {
  const colors = useColors();
  const distances = profileM.map((_, at) => (at * lengthM) / (profileM.length - 1));
  const lowestM = Math.min(...profileM);
  const toX = scaleLinear([0, lengthM], [0, width]);
  const toY = scaleLinear([lowestM, Math.max(lowestM + LEAST_SPAN_M, ...profileM)], [PLOT.lowest, PLOT.top]);
  const altitudeAt = scaleLinear(distances, profileM);
  const line = (fromM: number, toM: number): string =>
    [fromM, ...distances.filter((m) => m > fromM && m < toM), toM]
      .map((m) => `${toX(m)},${toY(altitudeAt(m))}`)
      .join(' ');
  const area = (fromM: number, toM: number): string =>
    `${toX(fromM)},${PLOT.foot} ${line(fromM, toM)} ${toX(toM)},${PLOT.foot}`;

  // Where two numbers would overlap, the bigger climb keeps its own.
  const badges: { number: number; x: number; y: number }[] = [];
  for (const climb of orderBy(climbs, ['gainM'], ['desc'])) {
    const topM = climb.startM + climb.lengthM;
    const x = clamp(toX(topM), BADGE_RADIUS, width - BADGE_RADIUS);
    if (badges.every((badge) => Math.abs(badge.x - x) > 2 * BADGE_RADIUS))
      badges.push({ number: climbs.indexOf(climb) + 1, x, y: toY(altitudeAt(topM)) - BADGE_RADIUS - 4 });
  }

  const { metres } = DISTANCE_UNITS[units];
  const end = formatMeasure(courseLength(units, lengthM));
  const ticks = scaleLinear([0, lengthM / metres], [0, width])
    .ticks(4)
    .filter((tick) => toX(tick * metres) + TICK_CLEARANCE < width - chartTextWidth(end));

  return (
    <>
      <Polygon points={area(0, lengthM)} fill={colors.line} />
      {climbs.map(({ startM, lengthM: climbLengthM }) => (
        <Polygon key={startM} points={area(startM, startM + climbLengthM)} fill={colors.accent} />
      ))}
      <Polyline
        points={line(0, lengthM)}
        fill="none"
        stroke={colors.ink}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {badges.map(({ number, x, y }) => (
        <G key={number}>
          <Circle cx={x} cy={y} r={BADGE_RADIUS} fill={colors.ink} />
          <ChartText x={x} y={y + 4} anchor="middle" tone="onInk" weight="bold">
            {String(number)}
          </ChartText>
        </G>
      ))}
      {ticks.map((tick) => (
        <ChartText key={tick} x={toX(tick * metres)} y={HEIGHT - 4} anchor={tick === 0 ? 'start' : 'middle'}>
          {String(tick)}
        </ChartText>
      ))}
      <ChartText x={width} y={HEIGHT - 4} anchor="end">
        {end}
      </ChartText>
    </>
  );
}

/** Nothing for an event with no course. */
export function ProfileChart({
  event: { profileM, courseM, pacing },
  units,
}: {
  event: RiderEvent;
  units: Units;
}): ReactNode {
  if (!profileM || !courseM || !pacing) return null;
  const { climbs } = pacing;
  const [lowest, highest] = [Math.min(...profileM), Math.max(...profileM)].map((m) =>
    formatMeasure(elevationIn(units, m)),
  );
  return (
    <ChartFrame
      height={HEIGHT}
      summary={`Course profile, between ${lowest} and ${highest}, with ${formatCount(climbs.length, 'climb')}.`}
    >
      {(width) => (
        <ProfilePlot profileM={profileM} lengthM={courseM} climbs={climbs} units={units} width={width} />
      )}
    </ChartFrame>
  );
}
