import { LIMITS, MB } from '@/contract/limits';
import type { Refusal } from '@/domain/ride/refusal';

/** These bound the memory that reading one file takes, and the time that storing its rides does. */
export const FILE_LIMITS = { points: 300_000, fitMb: 32, activities: 200, hours: 1000 };

function atMost(count: number, what: string): Refusal {
  return { refusal: `One file can hold at most ${count.toLocaleString('en')} ${what}. Export it in parts.` };
}

export function largerThan(maxBytes: number): Refusal {
  return { refusal: `A file can be at most ${maxBytes / MB} MB unpacked.` };
}

export const REFUSALS = {
  tooManyPoints: atMost(FILE_LIMITS.points, 'records'),
  tooManyActivities: atMost(FILE_LIMITS.activities, 'tracks or activities'),
  tooManyHours: atMost(FILE_LIMITS.hours, 'hours'),
  fitTooLarge: { refusal: `A FIT file can be at most ${FILE_LIMITS.fitMb} MB.` },
  tooSlow: { refusal: 'This names no sport, and is too slow to be a ride.' },
  empty: { refusal: 'This file is empty.' },
  unknownFormat: { refusal: "This isn't a FIT, TCX or GPX file." },
  damaged: { refusal: "This file is damaged and can't be read. Try exporting it again." },
  tooLarge: largerThan(LIMITS.rideFileBytes),
  course: { refusal: 'This is a course to follow, not a recorded ride.' },
  workout: { refusal: 'This is a workout file, not a recorded ride.' },
  noActivity: { refusal: 'This file holds no recorded activity.' },
  noRoute: { refusal: 'This file holds no route.' },
  deviceData: { refusal: "This file holds a device's settings or health data, not a ride." },
} satisfies Record<string, Refusal>;
