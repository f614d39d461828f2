import type { Route } from './routeTable';

export const liveRoutes: Route[] = [];
