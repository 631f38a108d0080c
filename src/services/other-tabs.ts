/** A phone runs one copy of the app, so nobody else writes its storage. */
export function onForeignWrite(_callback: (key: string, text: string | null) => void): () => void {
  return () => undefined;
}
