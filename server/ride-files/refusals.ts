import { LIMITS } from '@/contract/limits';
import type { Refusal } from '@/domain/ride/refusal';

export const REFUSALS = {
  empty: { refusal: 'This file is empty.' },
  unknownFormat: { refusal: "This isn't a FIT, TCX or GPX file." },
  damaged: { refusal: "This file is damaged and can't be read. Try exporting it again." },
  tooLarge: { refusal: `A ride file can be at most ${LIMITS.rideFileBytes / 2 ** 20} MB unpacked.` },
  course: { refusal: 'This is a course to follow, not a recorded ride.' },
  workout: { refusal: 'This is a workout file, not a recorded ride.' },
  noActivity: { refusal: 'This file holds no recorded activity.' },
  deviceData: { refusal: "This file holds a device's settings or health data, not a ride." },
} satisfies Record<string, Refusal>;
