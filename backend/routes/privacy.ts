import type { Route } from './routeTable';

export const privacyRoutes: Route[] = [];
