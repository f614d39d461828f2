import type { Route } from './routeTable';

export const clubRoutes: Route[] = [];
