import axios from 'axios';
import { onServer } from '@/utils/serverAddress';
import { createCall } from './createCall';
import type { LiveCall } from './LiveCall';
import { openViewfinder } from './viewfinder';

const TIMEOUT_MS = 15_000;

/** The local version: a looping clip stands for the coach, and nothing leaves the phone. */
export function clipCall(coachName: string, clipUrl: string): LiveCall {
  return createCall({
    openCamera: openViewfinder,
    async enter({ state, over, startCameraIfWanted }) {
      await axios.head(onServer(clipUrl), { timeout: TIMEOUT_MS, signal: over });
      const coach = { id: 'clip', name: coachName, camera: true, connected: true, clipUrl };
      state.setState({ status: 'joined', others: [coach] });
      await startCameraIfWanted();
    },
  });
}
