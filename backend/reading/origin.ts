import { MEDIA_PREFIX } from '../media/address';

/** Stored addresses are paths. A quote inside a JSON string is escaped, so this can match only a picture's field. */
export function withOrigin(json: string, origin: string): string {
  const escaped = JSON.stringify(origin.replace(/\/+$/, '')).slice(1, -1);
  return json.replaceAll(`Url":"${MEDIA_PREFIX}`, () => `Url":"${escaped}${MEDIA_PREFIX}`);
}
