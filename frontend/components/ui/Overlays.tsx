import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastBanner } from './ToastBanner';

const useHosts = create<{ hosts: string[] }>(() => ({ hosts: [] }));

/** Toasts and confirmations. A sheet covers the app's own, so each has one and the newest shows. */
export function Overlays(): ReactNode {
  const id = useId();
  const onTop = useHosts(({ hosts }) => hosts.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useHosts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  return (
    onTop && (
      <>
        <ToastBanner />
        <ConfirmDialog />
      </>
    )
  );
}
