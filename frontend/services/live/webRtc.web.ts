import type { WebRtc } from './webRtc';

export const webRtc: WebRtc = {
  available: () => true,
  // A page on plain http has no `mediaDevices`. That rejects, as a refusal does.
  getUserMedia: async (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  newConnection: (configuration) => new RTCPeerConnection(configuration),
  newStream: (tracks) => new MediaStream(tracks),
  release: () => undefined,
};
