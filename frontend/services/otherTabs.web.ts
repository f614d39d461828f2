/** Reports when another browser tab changes a stored key that starts with the prefix. */
export function watchOtherTabs(keyPrefix: string, onChange: () => void): () => void {
  function listener({ key }: StorageEvent): void {
    if (key?.startsWith(keyPrefix)) onChange();
  }
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
