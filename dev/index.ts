import { start } from '@/components/shell/start';

import { devApiUrl } from './device/api-url';
import { createLocalBilling } from './device/local-billing';
import { createLocalPush } from './device/local-push';
import { switchesFromLinks } from './device/switches';

const apiUrl = devApiUrl();
const switches = switchesFromLinks();

start({ apiUrl, billing: createLocalBilling(apiUrl, switches), push: createLocalPush(apiUrl, switches) });
