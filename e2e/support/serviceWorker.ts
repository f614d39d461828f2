import type { BrowserContext, Page } from '@playwright/test';

const RELEASE = 'release-service-worker';

/** Installing it copies and compiles the whole app, which costs more than most tests do. */
export async function holdServiceWorker(context: BrowserContext): Promise<void> {
  await context.addInitScript((release) => {
    if (!('serviceWorker' in navigator)) return;
    const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
    const released = new Promise((resolve) => addEventListener(release, resolve));
    navigator.serviceWorker.register = (...args) => released.then(() => register(...args));
  }, RELEASE);
}

/** Lets the app's own registration go ahead, and waits until it serves the page. */
export async function installServiceWorker(page: Page): Promise<void> {
  await page.evaluate((release) => dispatchEvent(new Event(release)), RELEASE);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
