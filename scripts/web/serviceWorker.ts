import { join } from 'node:path';

/** Lets the web app open with no connection. API calls never pass through it. */
export async function writeServiceWorker(build: string): Promise<void> {
  // Workbox is slow to load, which a start with nothing to build is spared.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(build, 'sw.js'),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
    cleanupOutdatedCaches: true,

    globDirectory: build,
    globPatterns: ['**/*'],
    // Replaces the default, which leaves out node_modules, where Expo puts the fonts.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 1024 ** 2,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,

    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|media|socket\.io)([/?]|$)/],
    runtimeCaching: [
      {
        urlPattern: /^https?:\/\/[^/]+\/media\/(stills|covers)\//,
        handler: 'CacheFirst',
        options: {
          cacheName: 'pictures',
          expiration: { maxEntries: 600, purgeOnQuotaError: true },
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings}`);
}
