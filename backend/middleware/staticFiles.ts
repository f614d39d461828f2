import type { ServerResponse } from 'node:http';
import { extname } from 'node:path';
import express, { type RequestHandler, Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

function cache(res: ServerResponse, forGood: boolean): void {
  res.setHeader('Cache-Control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Clips and pictures, with ranges. An address with `?v=` changes whenever its file does. */
export function mediaFiles(folder: string): RequestHandler {
  return express.static(folder, {
    index: false,
    redirect: false,
    setHeaders: (res) => cache(res, 'v' in res.req.query),
  });
}

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** The web build. A path that is not a file is one of the app's own routes. */
export function webBuild(folder: string): RequestHandler {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (res, path) => cache(res, CONTENT_HASH.test(path)),
    },
  });
  const appRoutes: RequestHandler = (req, res, next) => {
    if (extname(req.path)) return next();
    req.url = '/index.html';
    files(req, res, next);
  };
  return Router().use(files, appRoutes);
}
