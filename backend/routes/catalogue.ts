import type { Route } from './routeTable';

export const catalogueRoutes: Route[] = [];
