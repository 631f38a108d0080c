import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

import { API_ADDRESS, mediaAddress } from '@/config/api-address';

const TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [500, 1500];

// React Native keeps and sends cookies by default, and one set by a proxy would tell this phone from others.
export const http = create({ baseURL: API_ADDRESS, timeout: TIMEOUT_MS, withCredentials: false });

export function statusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** A GET whose answer `read` must accept. Anything but a plain refusal is tried twice more, a broken body included. */
export async function getWithRetry<Result>(
  url: string,
  config: AxiosRequestConfig,
  read: (body: unknown) => Result,
): Promise<Result> {
  for (let attempt = 0; ; attempt++) {
    try {
      return read((await http.get(url, config)).data);
    } catch (error) {
      const status = statusOf(error) ?? 500;
      const delay = RETRY_DELAYS_MS[attempt];
      if (delay === undefined || (status < 500 && status !== 429)) throw error;
      await new Promise((resolve) => setTimeout(resolve, delay));
    }
  }
}

/** A WebP file states its own length, which tells a whole picture from a cut one or a captive portal's page. */
export function fetchPicture(url: string): Promise<Uint8Array<ArrayBuffer>> {
  return getWithRetry(mediaAddress(url), { responseType: 'arraybuffer' }, (body) => {
    const bytes = new Uint8Array(body as ArrayBuffer);
    if (new DataView(bytes.buffer).getUint32(4, true) + 8 !== bytes.length)
      throw new Error('The picture did not arrive whole');
    return bytes;
  });
}
