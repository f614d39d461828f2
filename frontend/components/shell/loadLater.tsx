import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';

/** Keeps a heavy or rarely opened screen out of the code that Home waits for. */
export function loadLater(load: () => Promise<ComponentType>): ComponentType {
  const Later = lazy(async () => ({ default: await load() }));
  return function LoadedLater(): ReactNode {
    return (
      <Suspense
        fallback={
          <Screen>
            <Skeleton />
          </Screen>
        }
      >
        <Later />
      </Suspense>
    );
  };
}
