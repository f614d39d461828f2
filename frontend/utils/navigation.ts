import { router, type Href } from 'expo-router';

/** A page opened from a link or a reload has nothing behind it, so it goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
