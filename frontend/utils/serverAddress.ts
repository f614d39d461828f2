import Constants from 'expo-constants';
import { Platform } from 'react-native';

function findServer(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/api\/?$|\/$/, '');
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  // In development the API runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}

export const SERVER_URL = findServer();

/** A full address for a media path or an app page. */
export function onServer(url: string): string {
  return url.startsWith('/') ? SERVER_URL + url : url;
}
