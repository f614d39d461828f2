import { Slot, SplashScreen } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppFrame } from '@/components/shell/AppFrame';
import { useStartUp } from '@/hooks/useStartUp';

export { CrashPage as ErrorBoundary } from '@/components/shell/CrashPage';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const ready = useStartUp();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return <AppFrame>{ready && <Slot />}</AppFrame>;
}
