import { isRunningInExpoGo } from 'expo';
import type * as Library from 'react-native-webrtc';

/** Importing the library throws in Expo Go, which lacks its native half. */
export function nativeWebRtc(): typeof Library {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-webrtc') as typeof Library;
}

export interface WebRtc {
  available(): boolean;
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  newConnection(configuration: RTCConfiguration): RTCPeerConnection;
  newStream(tracks: MediaStreamTrack[]): MediaStream;
  /** Frees the native objects that no garbage collector reaches. */
  release(stream: MediaStream, withTracks: boolean): void;
}

// The library follows the browser's API, but declares types of its own.
const standard = (): Pick<typeof window, 'RTCPeerConnection' | 'MediaStream'> &
  Pick<Navigator, 'mediaDevices'> => nativeWebRtc() as never;

export const asNative = (stream: MediaStream): Library.MediaStream => stream as never;

export const webRtc: WebRtc = {
  available: () => !isRunningInExpoGo(),
  getUserMedia: (constraints) => standard().mediaDevices.getUserMedia(constraints),
  newConnection: (configuration) => new (standard().RTCPeerConnection)(configuration),
  newStream: (tracks) => new (standard().MediaStream)(tracks),
  release: (stream, withTracks) => asNative(stream).release(withTracks),
};
