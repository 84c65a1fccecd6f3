import { getCalendars } from 'expo-localization';

import { timeZoneField } from '@/contract/fields';

/** Undefined when the device is set to something that the server wouldn't take, such as a bare offset. */
export function deviceTimeZone(): string | undefined {
  return timeZoneField.safeParse(getCalendars()[0].timeZone).data;
}
