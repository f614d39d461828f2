/** Lets the browser build open with no connection. Service workers need HTTPS or localhost. */
export function keepAppOffline(): void {
  if (!__DEV__ && 'serviceWorker' in navigator) void navigator.serviceWorker.register('/sw.js');
}
