import type { IceServer, Signal } from '@gym/domain/contracts/liveCalls';
import type { Participant } from './LiveCall';
import { webRtc } from './webRtc';

type Message = Signal['message'];

export interface LinkOptions {
  attempt: number;
  iceServers: IceServer[];
  ownTracks(): Record<(typeof KINDS)[number], MediaStreamTrack | undefined>;
  send(message: Message): void;
  onChange(): void;
}

/** Both ends have these two lines in this order, so a camera comes and goes with no renegotiation. */
const KINDS = ['audio', 'video'] as const;

/** One try at a connection between the coach, who offers, and one member, who answers. */
export class PeerLink {
  readonly attempt: number;
  private readonly connection: RTCPeerConnection;
  private readonly earlyCandidates: RTCIceCandidateInit[] = [];
  private steps = Promise.resolve();
  private lipSync?: MediaStream;

  constructor(private readonly options: LinkOptions) {
    this.attempt = options.attempt;
    this.connection = webRtc.newConnection({ iceServers: options.iceServers });
    this.connection.onconnectionstatechange = options.onChange;
    this.connection.onicecandidate = ({ candidate: found }) => {
      if (!found?.candidate) return;
      const { candidate, sdpMid, sdpMLineIndex } = found;
      options.send({ type: 'candidate', candidate, sdpMid, sdpMLineIndex });
    };
  }

  get media(): Pick<Participant, 'connected' | 'audio' | 'video'> {
    if (this.connection.connectionState !== 'connected') return { connected: false };
    const [audio, video] = this.connection.getTransceivers().map(({ receiver }) => receiver.track);
    return { connected: true, audio, video };
  }

  offer(): void {
    this.inTurn(async () => {
      // Tracks that name the same stream are played in step.
      const streams = [(this.lipSync = webRtc.newStream([]))];
      for (const kind of KINDS) {
        this.connection.addTransceiver(kind, { direction: 'sendrecv', streams });
      }
      await this.attachTracks();
      await this.describe('offer', await this.connection.createOffer());
    });
  }

  receive(message: Message): void {
    this.inTurn(async () => {
      if (message.type === 'candidate') this.earlyCandidates.push(message);
      else await this.connection.setRemoteDescription(message);
      if (message.type === 'offer') {
        for (const line of this.connection.getTransceivers()) line.direction = 'sendrecv';
        await this.attachTracks();
        await this.describe('answer', await this.connection.createAnswer());
      }
      if (!this.connection.remoteDescription) return;
      const candidates = this.earlyCandidates.splice(0);
      await Promise.all(candidates.map((candidate) => this.connection.addIceCandidate(candidate)));
    });
  }

  refreshTracks(): void {
    this.inTurn(() => this.attachTracks());
  }

  close(): void {
    this.connection.onconnectionstatechange = null;
    this.connection.onicecandidate = null;
    this.connection.close();
    if (this.lipSync) webRtc.release(this.lipSync, false);
  }

  /** A step that fails leaves the link unconnected, and the coach then makes a new one. */
  private inTurn(step: () => Promise<void>): void {
    this.steps = this.steps.then(step).catch(() => undefined);
  }

  private async attachTracks(): Promise<void> {
    const tracks = this.options.ownTracks();
    const lines = this.connection.getTransceivers();
    await Promise.all(
      KINDS.map((kind, index) => lines[index]?.sender.replaceTrack(tracks[kind] ?? null)),
    );
  }

  private async describe(type: 'offer' | 'answer', own: RTCSessionDescriptionInit): Promise<void> {
    await this.connection.setLocalDescription(own);
    this.options.send({ type, sdp: own.sdp ?? '' });
  }
}
