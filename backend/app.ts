import { RENEWED_TOKEN_HEADER } from '@gym/domain/contracts/account';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Settings } from './config/settings';
import { errorExit, unknownRoute } from './middleware/errorExit';
import { REQUEST_ID_HEADER, requestLog } from './middleware/requestLog';
import { securityHeaders } from './middleware/securityHeaders';
import { mediaFiles, webBuild } from './middleware/staticFiles';
import { routesFor } from './routes';
import { apiRouter } from './routes/apiRouter';
import { healthRoutes } from './routes/health';

export function createApp(settings: Settings): Express {
  const { mode, trustedProxies, corsOrigins, mediaDir, webDir } = settings;
  const app = express().set('trust proxy', trustedProxies).disable('x-powered-by');

  app.use(requestLog, securityHeaders(mode), compression());
  if (corsOrigins.length > 0) {
    const exposedHeaders = [RENEWED_TOKEN_HEADER, REQUEST_ID_HEADER, 'etag', 'retry-after'];
    app.use(cors({ origin: corsOrigins, exposedHeaders, maxAge: 7200 }));
  }

  app.use('/api', apiRouter(routesFor(mode)), unknownRoute);
  app.use('/media', mediaFiles(mediaDir), unknownRoute);
  app.use(apiRouter(healthRoutes));
  if (webDir) app.use(webBuild(webDir));
  return app.use(unknownRoute, errorExit);
}
