import type { Route } from './routeTable';

export const trainingRoutes: Route[] = [];
