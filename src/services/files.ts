import { File, Paths, type FileWriteOptions } from 'expo-file-system';

/** Callers keep bare names: iOS moves the document directory when the app is updated. */
const fileNamed = (name: string): File => new File(Paths.document, name);

async function write(name: string, content: string | Uint8Array, options: FileWriteOptions = {}): Promise<number> {
  const file = fileNamed(name);
  file.write(content, options);
  return file.size;
}

/** Each write resolves to the file's size in bytes. */
export const writeText = (name: string, text: string): Promise<number> => write(name, text);
export const writeBytes = (name: string, bytes: Uint8Array<ArrayBuffer>): Promise<number> => write(name, bytes);
export const writeBase64 = (name: string, base64: string): Promise<number> =>
  write(name, base64, { encoding: 'base64' });

export const readText = async (name: string): Promise<string> => fileNamed(name).text();
export const readBytes = async (name: string): Promise<Uint8Array<ArrayBuffer>> => fileNamed(name).bytes();
export const readBase64 = async (name: string): Promise<string> => fileNamed(name).base64();

/** An address that an image can show, or null if the file is gone. */
export async function fileUri(name: string): Promise<string | null> {
  const file = fileNamed(name);
  return file.exists ? file.uri : null;
}

export async function listFiles(): Promise<string[]> {
  return Paths.document.list().map(({ name }) => name);
}

export async function removeFile(name: string): Promise<void> {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}
