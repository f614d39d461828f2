import type { Mode } from '../config/settings';
import { accountRoutes } from './account';
import { catalogueRoutes } from './catalogue';
import { clubRoutes } from './club';
import { healthRoutes } from './health';
import { liveRoutes } from './live';
import { newsRoutes } from './news';
import { privacyRoutes } from './privacy';
import { pushRoutes } from './push';
import type { Route } from './routeTable';
import { standInRoutes } from './standIn';
import { studioRoutes } from './studio';
import { trainingRoutes } from './training';
import { uploadRoutes } from './uploads';

/** Every route under `/api`. They are tried in order, so the busiest come first. */
export function routesFor(mode: Mode): Route[] {
  return [
    ...healthRoutes,
    ...catalogueRoutes,
    ...trainingRoutes,
    ...accountRoutes,
    ...clubRoutes,
    ...newsRoutes,
    ...pushRoutes,
    ...uploadRoutes,
    ...studioRoutes,
    ...liveRoutes,
    ...privacyRoutes,
    ...(mode === 'stand-in' ? standInRoutes : []),
  ];
}
