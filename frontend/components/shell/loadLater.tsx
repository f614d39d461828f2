import { useEffect, useReducer, type ComponentType, type ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

interface Outcome {
  Later?: ComponentType;
  error?: unknown;
}

/**
 * Keeps a heavy or rarely opened screen out of the code that Home waits for. Not `lazy`: on a slow
 * device, each frame of the skeleton's pulse restarts the render that should replace it.
 */
export function loadLater(load: () => Promise<ComponentType>): ComponentType {
  let loaded: ComponentType | undefined;
  return function LoadedLater(): ReactNode {
    const [{ Later, error }, settle] = useReducer((_: Outcome, next: Outcome) => next, {
      Later: loaded,
    });
    useEffect(() => {
      if (Later) return;
      load().then(
        (screen) => settle({ Later: (loaded = screen) }),
        (error: unknown) => settle({ error }),
      );
    }, [Later]);
    if (error) throw error;
    if (Later) return <Later />;
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  };
}
