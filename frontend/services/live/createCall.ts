import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { CallFailure, CallState, Capture, LiveCall } from './LiveCall';

/** One stay in a call, from `join` until it is left or fails. */
export interface Stay {
  channel: string;
  state: LiveCall['state'];
  /** Aborts when the stay is over. */
  over: AbortSignal;
  startCameraIfWanted(): Promise<void>;
  fail(failure: CallFailure): void;
}

interface Version {
  openCamera(): Promise<Capture>;
  enter(stay: Stay): Promise<void>;
}

/** Undefined if the device is refused, missing or busy, or if the call was left during the question. */
export async function tryToOpen(
  open: () => Promise<Capture>,
  over: AbortSignal,
): Promise<Capture | undefined> {
  const capture = await open().catch(() => undefined);
  if (!over.aborted) return capture;
  capture?.stop();
}

/** What both versions of `LiveCall` share: the state, the own camera, and leaving. */
export function createCall({ openCamera, enter }: Version): LiveCall {
  const state = createStore<CallState>(() => ({ status: 'left', others: [], cameraWanted: true }));
  let stay: AbortController | undefined;
  let askingFor: AbortSignal | undefined;

  function stopCamera(): void {
    const { camera } = state.getState();
    state.setState({ camera: undefined });
    camera?.stop();
  }

  async function startCamera(over: AbortSignal): Promise<void> {
    if (over.aborted || askingFor === over || state.getState().camera) return;
    askingFor = over;
    const camera = await tryToOpen(openCamera, over);
    if (over.aborted) return;
    askingFor = undefined;
    // As when a webcam is unplugged.
    camera?.track?.addEventListener('ended', stopCamera);
    state.setState({ camera, cameraRefused: !camera });
  }

  function leave(failure?: CallFailure): void {
    stay?.abort();
    stopCamera();
    state.setState({ status: 'left', failure, others: [] });
  }

  return {
    state,
    leave: () => leave(),

    async join(channel, { camera }) {
      leave();
      stay = new AbortController();
      const over = stay.signal;
      const fail = (failure: CallFailure): void => void (over.aborted || leave(failure));
      state.setState({ status: 'joining', others: [], cameraWanted: camera }, true);
      if (!onlineManager.isOnline()) return fail('unreachable');
      const startCameraIfWanted = async (): Promise<void> => {
        if (state.getState().cameraWanted) await startCamera(over);
      };
      await enter({ channel, state, over, startCameraIfWanted, fail }).catch(() =>
        fail('unreachable'),
      );
    },

    async toggleCamera() {
      const cameraWanted = !state.getState().camera;
      state.setState({ cameraWanted });
      if (!cameraWanted) stopCamera();
      else if (stay) await startCamera(stay.signal);
    },
  };
}
