import { network } from './fakes/network';
import { MemoryApi, type Fault } from './memory-api';

/** A WebP header that states its own length, and some bytes. */
export const PICTURE = Buffer.from('RIFF\x1c\0\0\0WEBPVP8 the picture itself..', 'latin1');

export const server = {
  catalogue: new MemoryApi(),
  requests: [] as { method: string; url: URL; at: number; withCredentials: boolean }[],
  /** A fault or a status for some requests only. It comes before the catalogue's own fault. */
  faultFor: (_url: URL): Fault | number | null => null,

  reset() {
    Object.assign(server, { catalogue: new MemoryApi(), requests: [], faultFor: () => null });
  },
};

function bodyOf({ pathname, searchParams }: URL) {
  if (pathname.startsWith('/media/')) return PICTURE;
  const { catalogue } = server;
  const answer = /^\/recipes(\/updated)?$/.test(pathname)
    ? catalogue.page(searchParams.get('since') ?? '', searchParams.get('cursor'))
    : catalogue.recipe(pathname.replace('/recipes/', ''));
  return answer && Buffer.from(JSON.stringify(answer));
}

/** Stands in for React Native's XMLHttpRequest, beneath the real axios. It opens no socket. */
export class FakeRequest {
  timeout = 0;
  /** Unlike a browser, React Native sends cookies unless told not to. */
  withCredentials = true;
  status = 0;
  responseText = '';
  response: ArrayBuffer | null = null;
  onloadend: (() => void) | null = null;
  ontimeout: (() => void) | null = null;
  onerror: ((event: object) => void) | null = null;
  private target = { method: '', address: '' };

  open(method: string, address: string) {
    this.target = { method, address };
  }

  setRequestHeader() {}

  getAllResponseHeaders() {
    return '';
  }

  send() {
    const url = new URL(this.target.address);
    server.requests.push({ method: this.target.method, url, at: Date.now(), withCredentials: this.withCredentials });
    const fault = network.isConnected ? (server.faultFor(url) ?? server.catalogue.fault) : 'unreachable';
    const delayMs = fault === 'hang' ? Infinity : server.catalogue.delayMs;
    if (this.timeout > 0 && delayMs > this.timeout) setTimeout(() => this.ontimeout?.(), this.timeout);
    else if (delayMs < Infinity) setTimeout(() => this.answer(url, fault), delayMs);
  }

  private answer(url: URL, fault: Fault | number | null) {
    if (fault === 'unreachable') return this.onerror?.({});
    let body = typeof fault === 'number' ? null : bodyOf(url);
    this.status = typeof fault === 'number' ? fault : body ? 200 : 404;
    body ??= Buffer.from('{"message":"No"}');
    if (fault === 'cut-off') body = body.subarray(0, body.length >> 1);
    if (fault === 'broken-json') body = Buffer.from('<html>Sign in to this network</html>');
    this.responseText = body.toString();
    this.response = new Uint8Array(body).buffer;
    this.onloadend?.();
  }
}
