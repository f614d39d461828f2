import type { Capture } from './LiveCall';
import { webRtc } from './webRtc';

/** Modest, because the coach encodes and sends it once for every member. */
const PICTURE = { facingMode: 'user', width: 640, height: 480, frameRate: 24 };

async function open(constraints: MediaStreamConstraints): Promise<Capture> {
  const stream = await webRtc.getUserMedia(constraints);
  const [track] = stream.getTracks();
  return {
    track,
    stop() {
      track?.stop();
      webRtc.release(stream, true);
    },
  };
}

export const openCamera = (): Promise<Capture> => open({ video: PICTURE });
export const openMicrophone = (): Promise<Capture> => open({ audio: true });
