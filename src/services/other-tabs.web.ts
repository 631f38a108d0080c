export function onForeignWrite(callback: (key: string, text: string | null) => void): () => void {
  // The event's own value may be older than a write that this tab has made since.
  const listener = ({ key }: StorageEvent): void => {
    if (key !== null) callback(key, localStorage.getItem(key));
  };
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
