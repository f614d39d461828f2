import {
  LIVE_NAMESPACE,
  type CallerEvents,
  type ServerEvents,
} from '@gym/domain/contracts/liveCalls';
import type { Socket } from 'socket.io-client';
import { openSocket } from '../socket';
import { countdown } from './countdown';
import { createCall, tryToOpen, type Stay } from './createCall';
import { openCamera, openMicrophone } from './devices';
import type { LiveCall } from './LiveCall';
import { Switchboard } from './Switchboard';

const JOIN_TIMEOUT_MS = 15_000;
/** As long as the server keeps a dropped member's seat. */
const PATIENCE_MS = 30_000;

type CallSocket = Socket<ServerEvents, CallerEvents>;

function attend({ state, over, fail }: Stay, socket: CallSocket, audio?: MediaStreamTrack): void {
  let board: Switchboard | undefined;
  const awaitingEntry = countdown(JOIN_TIMEOUT_MS, () => fail('unreachable'));
  const awaitingServer = countdown(PATIENCE_MS, () => fail('unreachable'));
  const awaitingCoach = countdown(PATIENCE_MS, () => fail('no_route'));
  const reportCamera = (): void => void (board && socket.emit('camera', !!state.getState().camera));

  function hangUp(): void {
    board?.close();
    board = undefined;
    awaitingCoach(false);
  }

  socket.on('admitted', (admission) => {
    awaitingEntry(false);
    awaitingServer(false);
    board = new Switchboard({
      ...admission,
      ownTracks: () => ({ audio, video: state.getState().camera?.track }),
      send: (signal) => socket.emit('signal', signal),
      onChange(others) {
        awaitingCoach(!admission.isCoach && others.some(({ connected }) => !connected));
        state.setState({ status: 'joined', others });
      },
    });
    reportCamera();
  });
  socket.on('peers', (peers) => board?.setPeers(peers));
  socket.on('signal', (signal) => board?.receive(signal));
  socket.on('dismissed', fail);
  socket.on('connect_error', () => state.getState().status === 'joining' && fail('unreachable'));
  socket.on('disconnect', () => {
    if (over.aborted) return;
    hangUp();
    awaitingServer(true);
    state.setState({ status: 'rejoining', others: [] });
  });

  const unsubscribe = state.subscribe(({ camera }, before) => {
    if (camera === before.camera) return;
    board?.refreshTracks();
    reportCamera();
  });
  over.addEventListener('abort', () => {
    unsubscribe();
    hangUp();
    awaitingEntry(false);
    awaitingServer(false);
  });
  awaitingEntry(true);
}

/** The real version: WebRTC between the coach and each member, signalled through the backend. */
export function rtcCall(token: () => string | undefined): LiveCall {
  return createCall({
    openCamera,
    async enter(stay) {
      const { channel, state, over } = stay;
      const microphone = await tryToOpen(openMicrophone, over);
      if (over.aborted) return;
      if (microphone) {
        over.addEventListener('abort', microphone.stop);
        await stay.startCameraIfWanted();
      } else state.setState({ microphoneRefused: true });

      const socket = await openSocket(LIVE_NAMESPACE, () => ({ token: token(), channel }), over);
      if (!over.aborted) attend(stay, socket, microphone?.track);
    },
  });
}
