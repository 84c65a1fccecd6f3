import type { Routes } from './route';

export const eventRoutes = {} as const satisfies Routes;
