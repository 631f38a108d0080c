import { getDocumentAsync } from 'expo-document-picker';

import { readDocument } from './documents';

export type PickedText = { text: string } | 'too-large' | 'unreadable' | 'cancelled';

/** Any type may be picked, since Android often knows a JSON file only as a stream of bytes. */
export async function pickTextFile(maxBytes: number): Promise<PickedText> {
  try {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset) return 'cancelled';
    return (asset.size ?? 0) > maxBytes ? 'too-large' : { text: await readDocument(asset) };
  } catch {
    return 'unreadable';
  }
}
