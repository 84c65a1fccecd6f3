import { abilityRoutes } from './ability';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { connectionRoutes } from './connections';
import { eventRoutes } from './events';
import { featureRoutes } from './features';
import { fitnessRoutes } from './fitness';
import { healthRoutes } from './health';
import { importRoutes } from './imports';
import { planRoutes } from './plans';
import { recordRoutes } from './records';
import { rideRoutes } from './rides';
import type { RouteInput, RouteReply } from './route';
import { subscriptionRoutes } from './subscription';
import { todayRoutes } from './today';
import { workoutRoutes } from './workouts';

export const routes = {
  ...healthRoutes,
  ...featureRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...subscriptionRoutes,
  ...todayRoutes,
  ...planRoutes,
  ...workoutRoutes,
  ...importRoutes,
  ...rideRoutes,
  ...fitnessRoutes,
  ...abilityRoutes,
  ...eventRoutes,
  ...recordRoutes,
  ...connectionRoutes,
};

export type RouteName = keyof typeof routes;
export type InputOf<Name extends RouteName> = RouteInput<(typeof routes)[Name]>;
export type ReplyOf<Name extends RouteName> = RouteReply<(typeof routes)[Name]>;
