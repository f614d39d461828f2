function vibrate(pattern: number | number[]): void {
  // Safari cannot vibrate, and Chromium logs an error if the page has not been touched yet.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(pattern);
}

export const haptics = {
  tick: (): void => vibrate(8),
  knock: (): void => vibrate(20),
  success: (): void => vibrate([120, 80, 120]),
};
