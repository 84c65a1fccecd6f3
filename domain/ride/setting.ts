import type { Recording } from './recording';

// TCX and GPX have no field for either, so the app that made the recording has to tell.
const VIRTUAL_WORLDS = /zwift|rouvy|mywhoosh|indievelo|virtual|fulgaz|bkool|kinomap|\brgt\b/i;
const TRAINER_APPS = /trainer ?(road|day)|sufferfest|systm|peloton|wattbike|perfpro|tacx/i;

export function settingOf(
  ride: Pick<Recording, 'device' | 'isIndoor' | 'isVirtual'>,
): Record<'isIndoor' | 'isVirtual', boolean> {
  const device = ride.device ?? '';
  const isVirtual = ride.isVirtual || VIRTUAL_WORLDS.test(device);
  return { isVirtual, isIndoor: isVirtual || ride.isIndoor || TRAINER_APPS.test(device) };
}
