import type { Route } from './routeTable';

export const newsRoutes: Route[] = [];
