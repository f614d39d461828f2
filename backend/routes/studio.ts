import type { Route } from './routeTable';

export const studioRoutes: Route[] = [];
