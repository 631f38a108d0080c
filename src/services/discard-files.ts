import { removeFile } from './files';

/** For files that no record names any more. One that cannot be removed only takes room, so that is no failure. */
export async function discardFiles(names: readonly (string | null | undefined)[]): Promise<void> {
  for (const name of names) if (name) await removeFile(name).catch(() => undefined);
}
