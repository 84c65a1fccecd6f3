import { start } from '@/components/shell/start';

import { devApiUrl } from './device/api-url';
import { createLocalBilling } from './device/local-billing';
import { createLocalPush } from './device/local-push';
import { switchesFromLinks } from './device/switches';
import { createDevBluetooth } from './sensors/dev-bluetooth';
import { createFastClock } from './sensors/fast-clock';

const apiUrl = devApiUrl();
const switches = switchesFromLinks();
const rideClock = createFastClock(switches);

start({
  apiUrl,
  billing: createLocalBilling(apiUrl, switches),
  push: createLocalPush(apiUrl, switches),
  bluetooth: createDevBluetooth(rideClock, switches),
  rideClock,
});
