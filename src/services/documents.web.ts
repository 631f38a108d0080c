import type { DocumentPickerAsset } from 'expo-document-picker';

export function readDocument({ file }: DocumentPickerAsset): Promise<string> {
  return new Response(file).text();
}

export async function handOverDocument(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
