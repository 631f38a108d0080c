import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

/** In order of preference. The settings are slow ones, since an answer is compressed once and sent many times. */
const COMPRESSORS = {
  br: (body: Buffer): Promise<Buffer> =>
    promisify(brotliCompress)(body, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gzip: (body: Buffer): Promise<Buffer> => promisify(gzip)(body, { level: 9, memLevel: 9 }),
};
type Encoding = keyof typeof COMPRESSORS;

const ACCEPTS = (Object.keys(COMPRESSORS) as Encoding[]).map((encoding) => ({
  encoding,
  pattern: new RegExp(`\\b${encoding}\\b(?! ?; ?q=0(\\.0*)? ?(,|$))`, 'i'),
}));
const LEAST_COMPRESSED_BYTES = 512;

/** A JSON body with its ETag and its compressed forms. Fastify's plugins would work them out again for each request. */
export class Answer {
  private readonly body: Buffer;
  private readonly tag: string;
  private readonly compressed: Partial<Record<Encoding, Promise<Buffer>>> = {};

  constructor(json: string) {
    this.body = Buffer.from(json);
    this.tag = `"${createHash('sha1').update(this.body).digest('base64url')}"`;
  }

  /** Its bytes in memory, with room for the compressed forms. */
  get size(): number {
    return Math.ceil(this.body.length * 1.5);
  }

  /** Sets the reply's headers, and gives the body that suits the request. */
  bodyFor({ headers }: FastifyRequest, reply: FastifyReply): Buffer | Promise<Buffer> | undefined {
    // no-cache lets a cache keep the answer but makes it ask first: a stale recipe can hide an allergen.
    reply.header('etag', `W/${this.tag}`).header('cache-control', 'no-cache').header('vary', 'accept-encoding');
    if (headers['if-none-match']?.includes(this.tag)) {
      reply.code(304);
      return undefined;
    }

    reply.header('content-type', 'application/json; charset=utf-8');
    const accepted = this.body.length >= LEAST_COMPRESSED_BYTES && headers['accept-encoding'];
    const encoding = accepted && ACCEPTS.find(({ pattern }) => pattern.test(String(accepted)))?.encoding;
    if (!encoding) return this.body;
    reply.header('content-encoding', encoding);
    return (this.compressed[encoding] ??= COMPRESSORS[encoding](this.body));
  }
}
