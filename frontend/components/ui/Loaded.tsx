import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { checkConnection } from '@/services/connection';
import { isOffline, OFFLINE_MESSAGE, Refusal } from '@/utils/errors';
import type { Loadable } from '@/utils/loadable';
import { goBack } from '@/utils/navigation';
import { EmptyCard } from './EmptyCard';
import { Notice } from './Notice';
import { Skeleton, type SkeletonProps } from './Skeleton';

export interface LoadedProps<Data> {
  query: Loadable<Data>;
  skeleton?: SkeletonProps;
  /** Shown in place of an empty list. A failure never looks like one. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Gives a read its loading, offline, failed and empty states. */
export function Loaded<Data>({ query, skeleton, empty, children }: LoadedProps<Data>): ReactNode {
  const { data, error, fetchStatus, refetch } = query;
  const retry = {
    label: 'Try again',
    onPress() {
      void checkConnection();
      refetch();
    },
  };

  if (data !== undefined) {
    const stale = error && !isOffline(error) && fetchStatus === 'idle';
    return (
      <>
        {stale && (
          <Notice accent="warning" message={`Could not refresh. ${error.message}`} action={retry} />
        )}
        {empty && Array.isArray(data) && data.length === 0 ? empty : children(data)}
      </>
    );
  }
  if (fetchStatus === 'paused' || (fetchStatus === 'idle' && isOffline(error))) {
    return (
      <EmptyCard
        icon={WifiOff}
        accent="warning"
        title={OFFLINE_MESSAGE}
        message="This will load as soon as you are connected."
        action={retry}
      />
    );
  }
  if (!error || fetchStatus === 'fetching') return <Skeleton {...skeleton} />;
  if (error instanceof Refusal && error.status === 404) {
    return (
      <EmptyCard
        icon={SearchX}
        title={error.message}
        message="It may have been removed, or the link may be wrong."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  return (
    <EmptyCard
      icon={CircleAlert}
      accent="danger"
      title="Could not load this"
      message={error.message}
      action={retry}
    />
  );
}
