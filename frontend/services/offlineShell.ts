/** A phone app carries its own code, so only the browser build has anything to keep. */
export function keepAppOffline(): void {}
