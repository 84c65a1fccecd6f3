import { uniq } from 'es-toolkit';

import { cleanLabel } from '@/domain/ride/label';
import type { Refusal } from '@/domain/ride/refusal';

import type { Activity } from './activity';
import { REFUSALS } from './refusals';
import { distancesAlong } from './track';

const RIDDEN_STEP_SHARE = 0.99;

/** A route with its heights, and nothing of where it is. */
export interface Profile {
  name: string | null;
  points: { distanceM: number; altitudeM: number | null }[];
}

export function profileOf(activities: Activity[]): Profile | Refusal {
  // A GPX often gives its way twice, as a track and as a route of turns.
  const tracks = activities.filter(({ sport, track }) => typeof sport === 'string' && track.length > 0);
  const parts = tracks.length > 0 ? tracks : activities;
  const track = parts.flatMap((part) => part.track);
  const asRidden = distancesAlong(track);
  const asDrawn = distancesAlong(track, Infinity);
  // Route planners make their times up, so that more than a few of a course's steps look too fast to have been ridden.
  const isRidden = uniq(asRidden.metres).length > uniq(asDrawn.metres).length * RIDDEN_STEP_SHARE;
  const { points, metres } = isRidden ? asRidden : asDrawn;
  if (!metres.at(-1)) return REFUSALS.noRoute;
  return {
    name: cleanLabel(parts[0].name ?? null),
    points: points.map(({ altitudeM }, index) => ({ distanceM: metres[index], altitudeM })),
  };
}
