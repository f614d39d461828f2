import type { LiveSession } from '@gym/domain/contracts/liveSessions';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { clipCall } from '@/services/live/clipCall';
import type { CallState } from '@/services/live/LiveCall';
import { rtcCall } from '@/services/live/rtcCall';
import { useAccount } from '@/stores/account';
import { useScreenAwake } from './useScreenAwake';

export interface JoinedCall extends CallState {
  toggleCamera: () => void;
  retry: () => void;
}

/** In the session's call for as long as the component is mounted. */
export function useLiveCall({ channel, coachName, clipUrl }: LiveSession): JoinedCall {
  const [call] = useState(() =>
    clipUrl ? clipCall(coachName, clipUrl) : rtcCall(() => useAccount.getState().signIn?.token),
  );
  const state = useStore(call.state);
  useScreenAwake();
  useEffect(() => {
    void call.join(channel, { camera: true });
    return call.leave;
  }, [call, channel]);

  return {
    ...state,
    toggleCamera: () => void call.toggleCamera(),
    retry: () => void call.join(channel, { camera: state.cameraWanted }),
  };
}
