import { createContext } from 'react';

import type { Billing } from './billing';
import type { RideClock } from './player/ride-clock';
import type { Push } from './push/push';
import type { Bluetooth } from './sensors/bluetooth';

/** Each is null where this build or device has none. */
export interface DeviceServices {
  billing: Billing | null;
  push: Push | null;
  bluetooth?: Bluetooth | null;
  /** In place of the device's own clock. */
  rideClock?: RideClock;
}

/** What an entry point hands to the app. */
export interface Services extends DeviceServices {
  /** Empty for the web page's own origin. */
  apiUrl: string;
}

export const ServicesContext = createContext<DeviceServices>({ billing: null, push: null });
