import { Camera } from 'expo-camera';
import type { Capture } from './LiveCall';

/** A camera that is only shown, never sent. Its view holds it, so this works in Expo Go too. */
export async function openViewfinder(): Promise<Capture> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (!granted) throw new Error('The camera was refused');
  return { stop: () => undefined };
}
