import type { Refusal } from '@/domain/ride/refusal';

import { type Activity, isRecorded, MAX_RECORDS } from './activity';
import { REFUSALS } from './refusals';
import { ANOTHER_SPORT, sportNamed } from './sport';
import type { TrackPoint } from './track';
import { walkXml } from './xml';
import { addPoint, blankPoint, readPointElement, xmlNumber } from './xml-point';

/** Metres a second. */
const WALKING_SPEED = 1.4;

/** TCX has only "Other" for swims and hikes, but virtual rides are saved under it too. Pace tells them apart. */
function isTooSlowToRide({ track, distanceM }: Activity): boolean {
  if (!distanceM || track.length === 0 || track.some(({ power }) => power)) return false;
  return distanceM < WALKING_SPEED * (track[track.length - 1].time - track[0].time);
}

/** Lap times are left unread: many devices count their stops in them. */
export function readTcx(xml: string): Activity[] | Refusal {
  const activities: Activity[] = [];
  let activity: Activity | null = null;
  let point: TrackPoint | null = null;
  let withoutActivity: Refusal = REFUSALS.noActivity;

  const isWhole = walkXml(xml, {
    isFull: () => activities.length > MAX_RECORDS,
    open({ name, attributes }) {
      if (name === 'trackpoint') point = blankPoint();
      else if (name === 'course' || name === 'workout') withoutActivity = REFUSALS[name];
      else if (name === 'activity') {
        activity = { sport: sportNamed(attributes.Sport ?? ''), track: [] };
        activities.push(activity);
      }
    },
    close({ name, parent, attributes }, text) {
      if (name === 'trackpoint') {
        if (activity && point) addPoint(activity, point);
        point = null;
      }
      if (!activity) return;
      if (point) readPointElement(activity, point, name === 'value' ? parent : name, text);
      else if (name === 'name' && parent === 'creator') activity.device = text;
      else if (name === 'distancemeters' && parent === 'lap') {
        activity.distanceM = (activity.distanceM ?? 0) + (xmlNumber(text) ?? 0);
      } else if (name === 'activity') {
        if (attributes.Sport === 'Other' && isTooSlowToRide(activity)) activity.sport = ANOTHER_SPORT;
        activity = null;
      }
    },
  });
  if (!isWhole && !activities.some(isRecorded)) return REFUSALS.damaged;
  return activities.length > 0 ? activities : withoutActivity;
}
