import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('recipe-guide', 'files');

async function write(name: string, content: BlobPart): Promise<number> {
  const blob = new Blob([content]);
  await set(name, blob, store);
  return blob.size;
}

async function read<Content = Blob>(name: string): Promise<Content> {
  const content = await get<Content>(name, store);
  if (content === undefined) throw new Error(`No file is named ${name}`);
  return content;
}

/** Kept as a string: decoding a large catalogue from a Blob takes longer than parsing it. */
export async function writeText(name: string, text: string): Promise<number> {
  await set(name, text, store);
  return new Blob([text]).size;
}

export const writeBytes = (name: string, bytes: Uint8Array<ArrayBuffer>): Promise<number> => write(name, bytes);
export const writeBase64 = async (name: string, base64: string): Promise<number> =>
  write(
    name,
    Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
  );

export const readText = (name: string): Promise<string> => read<string>(name);

export async function readBytes(name: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await read(name)).arrayBuffer());
}

export async function readBase64(name: string): Promise<string> {
  return btoa(Array.from(await readBytes(name), (byte) => String.fromCharCode(byte)).join(''));
}

export const fileUri = (name: string): Promise<string | null> => read(name).then(URL.createObjectURL, () => null);
export const listFiles = (): Promise<string[]> => keys<string>(store);
export const removeFile = (name: string): Promise<void> => del(name, store);
