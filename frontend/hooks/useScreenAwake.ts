import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'session';
// A browser may refuse the lock, as on a low battery. The screen then just dims as usual.
const doWithout = (): void => undefined;

export function useScreenAwake(): void {
  useEffect(() => {
    let held = activateKeepAwakeAsync(TAG).catch(doWithout);
    // A browser lets go of the lock whenever the page is hidden.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = activateKeepAwakeAsync(TAG).catch(doWithout);
    });
    return () => {
      listener.remove();
      held.then(() => deactivateKeepAwake(TAG)).catch(doWithout);
    };
  }, []);
}
