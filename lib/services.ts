import { createContext } from 'react';

import type { Billing } from './billing';
import type { Push } from './push/push';

/** Each is null where this build or device has none. */
export interface DeviceServices {
  billing: Billing | null;
  push: Push | null;
}

/** What an entry point hands to the app. */
export interface Services extends DeviceServices {
  /** Empty for the web page's own origin. */
  apiUrl: string;
}

export const ServicesContext = createContext<DeviceServices>({ billing: null, push: null });
