import type { routes } from '@/contract/routes';

import { abilityHandlers } from './ability/handlers';
import { accountHandlers } from './account/handlers';
import { authHandlers } from './auth/handlers';
import { eventHandlers } from './events/handlers';
import { featureHandlers } from './features/handlers';
import { fitnessHandlers } from './fitness/handlers';
import { healthHandlers } from './health/handlers';
import type { Handlers } from './http/handler';
import { importHandlers } from './imports/handlers';
import { planHandlers } from './plans/handlers';
import { recordHandlers } from './records/handlers';
import { rideHandlers } from './rides/handlers';
import { connectionHandlers } from './sources/handlers';
import { subscriptionHandlers } from './subscription/handlers';
import { todayHandlers } from './today/handlers';
import { workoutHandlers } from './workouts/handlers';

export const handlers: Handlers<typeof routes> = {
  ...healthHandlers,
  ...featureHandlers,
  ...authHandlers,
  ...accountHandlers,
  ...subscriptionHandlers,
  ...todayHandlers,
  ...planHandlers,
  ...workoutHandlers,
  ...importHandlers,
  ...rideHandlers,
  ...fitnessHandlers,
  ...abilityHandlers,
  ...eventHandlers,
  ...recordHandlers,
  ...connectionHandlers,
};
