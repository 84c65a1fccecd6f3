import type { Refusal } from '@/domain/ride/refusal';

import { type Activity, MAX_RECORDS } from './activity';
import { REFUSALS } from './refusals';
import { sportNamed } from './sport';
import type { TrackPoint } from './track';
import { walkXml } from './xml';
import { addPoint, blankPoint, readPointElement, xmlNumber } from './xml-point';

/** Lap times are left unread: many devices count their stops in them. */
export function readTcx(xml: string): Activity[] | Refusal {
  const activities: Activity[] = [];
  let activity: Activity | null = null;
  let point: TrackPoint | null = null;
  let withoutActivity: Refusal = REFUSALS.noActivity;

  walkXml(xml, {
    isFull: () => activities.length > MAX_RECORDS,
    open({ name, attributes }) {
      if (name === 'trackpoint') point = blankPoint();
      else if (name === 'course' || name === 'workout') withoutActivity = REFUSALS[name];
      else if (name === 'activity') {
        activity = { sport: sportNamed(attributes.Sport ?? ''), track: [] };
        activities.push(activity);
      }
    },
    close({ name, parent }, text) {
      if (name === 'trackpoint') {
        if (activity && point) addPoint(activity, point);
        point = null;
      }
      if (!activity) return;
      if (point) readPointElement(activity, point, name === 'value' ? parent : name, text);
      else if (name === 'activity') activity = null;
      else if (name === 'name' && parent === 'creator') activity.device = text;
      else if (name === 'distancemeters' && parent === 'lap') {
        activity.distanceM = (activity.distanceM ?? 0) + (xmlNumber(text) ?? 0);
      }
    },
  });
  return activities.length > 0 ? activities : withoutActivity;
}
