import type { abilityRoutes } from '@/contract/ability';

import type { Handlers } from '../http/handler';

export const abilityHandlers: Handlers<typeof abilityRoutes> = {};
