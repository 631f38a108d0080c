import { getRandomValues } from 'expo-crypto';

/** Not `randomUUID`, which a browser offers only on secure origins. */
export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(12)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
