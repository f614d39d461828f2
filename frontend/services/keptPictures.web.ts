/** The service worker keeps the pictures that pass through it, once it has taken the page over. */
export async function keepPictures(urls: string[]): Promise<boolean> {
  if (!('serviceWorker' in navigator)) return true;
  const { serviceWorker } = navigator;
  if (!serviceWorker.controller) {
    await new Promise((resolve) =>
      serviceWorker.addEventListener('controllerchange', resolve, { once: true }),
    );
  }
  // One at a time, so that the member's own calls are never behind them.
  let allArrived = true;
  for (const url of urls) allArrived = (await fetch(url)).ok && allArrived;
  return allArrived;
}
