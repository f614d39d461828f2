import { View } from 'react-native';

/** The part of react-native-webrtc that an answering member uses, written from its types. */
export function webRtcStandIn(granted: string[]) {
  const unreleased = new Set();
  const connections = [];
  const trackOf = (kind, id) => ({ kind, id, stop() {}, addEventListener() {} });

  class MediaStream {
    constructor(tracks) {
      this.tracks = tracks;
      unreleased.add(this);
    }
    getTracks = () => this.tracks;
    toURL = () => `stream:${this.tracks[0].id}`;
    release = () => unreleased.delete(this);
  }

  function lineOf(kind) {
    const sender = { track: null, replaceTrack: async (track) => void (sender.track = track) };
    return { sender, receiver: { track: trackOf(kind, `remote ${kind}`) } };
  }

  class RTCPeerConnection {
    connectionState = 'new';
    lines = [];
    candidates = [];
    constructor() {
      connections.push(this);
    }
    getTransceivers = () => this.lines;
    createAnswer = async () => ({ type: 'answer', sdp: 'answer' });
    async setLocalDescription() {}
    async setRemoteDescription(description) {
      this.remoteDescription = description;
      this.lines = ['audio', 'video'].map(lineOf);
    }
    async addIceCandidate({ candidate }) {
      if (!this.remoteDescription) throw new Error('The remote description was null');
      this.candidates.push(candidate);
    }
    connect() {
      this.connectionState = 'connected';
      this.onconnectionstatechange();
    }
    close() {
      this.connectionState = 'closed';
    }
  }

  async function getUserMedia(constraints) {
    const [kind] = Object.keys(constraints);
    if (!granted.includes(kind)) throw new Error('Permission denied.');
    return new MediaStream([trackOf(kind, `own ${kind}`)]);
  }

  const library = { MediaStream, RTCPeerConnection, RTCView: View, mediaDevices: { getUserMedia } };
  return { ...library, connections, unreleased };
}

/** A socket whose server is the test. */
export function standInSocket() {
  const listeners = new Map();
  return {
    emit: jest.fn(),
    on: (event, listener) => listeners.set(event, listener),
    listensTo: (event) => listeners.has(event),
    hear: (event, message) => void listeners.get(event)(message),
  };
}
