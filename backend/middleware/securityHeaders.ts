import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Mode } from '../config/settings';

const OWN_AND_PICKED = ["'self'", 'blob:', 'data:'];

export function securityHeaders(mode: Mode): RequestHandler {
  // Outside production the app is opened over plain http, where these two only cause warnings.
  const overTls = mode === 'production';
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: OWN_AND_PICKED,
        mediaSrc: OWN_AND_PICKED,
        connectSrc: OWN_AND_PICKED,
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    strictTransportSecurity: overTls && { includeSubDomains: false },
    crossOriginOpenerPolicy: overTls,
    // The web build may be hosted elsewhere, and still shows this server's pictures and clips.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // These address browsers and plug-ins that cannot run the app; every answer would pay for them.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
}
