import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function readDocument({ uri }: DocumentPickerAsset): Promise<string> {
  return new File(uri).text();
}

/** Offers a JSON file to the share sheet, from which the cook saves or sends it. */
export async function handOverDocument(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
