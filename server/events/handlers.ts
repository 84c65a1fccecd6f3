import type { eventRoutes } from '@/contract/events';

import type { Handlers } from '../http/handler';

export const eventHandlers: Handlers<typeof eventRoutes> = {};
