import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '@/utils/serverAddress';

// Left alone, NetInfo probes a Google address.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityShouldRun: () => false,
});

/** Reports whether the phone has a network: now, and at each change. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
