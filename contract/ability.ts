import type { Routes } from './route';

export const abilityRoutes = {} as const satisfies Routes;
