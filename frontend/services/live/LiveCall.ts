import type { Dismissal, Peer } from '@gym/domain/contracts/liveCalls';
import type { StoreApi } from 'zustand/vanilla';

export interface LiveCall {
  /** A refused permission joins with the camera off. A failure shows in `state`. */
  join(channel: string, options: { camera: boolean }): Promise<void>;
  toggleCamera(): Promise<void>;
  /** Releases the camera and the microphone. */
  leave(): void;
  state: StoreApi<CallState>;
}

/** An open camera or microphone. */
export interface Capture {
  /** Absent where a native view draws the camera by itself. */
  track?: MediaStreamTrack;
  stop(): void;
}

/** The coach, to a member; a member, to the coach. */
export interface Participant extends Peer {
  connected: boolean;
  video?: MediaStreamTrack;
  audio?: MediaStreamTrack;
  clipUrl?: string;
}

/** `no_route`: the server answered, but the coach's video found no way here. */
export type CallFailure = Dismissal | 'unreachable' | 'no_route';

export interface CallState {
  status: 'joining' | 'joined' | 'rejoining' | 'left';
  failure?: CallFailure;
  others: Participant[];
  camera?: Capture;
  /** The last choice, which a retry keeps. */
  cameraWanted: boolean;
  cameraRefused?: boolean;
  microphoneRefused?: boolean;
}
