import { Image } from 'expo-image';

/** Puts pictures where `Picture` finds them with no connection. Answers whether all arrived. */
export function keepPictures(urls: string[]): Promise<boolean> {
  return Image.prefetch(urls, 'disk');
}
