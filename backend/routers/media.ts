import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { errorSchema, refuse } from '../http/errors';
import { MEDIA_PREFIX, PICTURE_FILE, PICTURE_SIZES, type PictureAddress } from '../media/address';
import { QueueFullError, type MediaStore } from '../media/store';

const RETRY_SECONDS = 2;

const schema = {
  summary: "A recipe's picture, as WebP",
  description: 'Take the address from `imageUrl` or `thumbUrl`. After a 503, ask again in `Retry-After` seconds.',
  params: z.object({ size: z.enum(PICTURE_SIZES), file: z.string().regex(PICTURE_FILE, "is not a picture's name") }),
  response: {
    200: { description: 'The picture', content: { 'image/webp': { schema: z.file() } } },
    400: errorSchema,
    404: errorSchema,
    429: errorSchema,
    503: errorSchema,
  },
};

function sendPicture(reply: FastifyReply, { hash }: PictureAddress, picture: Uint8Array): FastifyReply {
  const tag = `"${hash}"`;
  reply.headers({
    etag: tag,
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
  if (reply.request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();
  return reply.type('image/webp').send(Buffer.from(picture.buffer, picture.byteOffset, picture.byteLength));
}

export async function mediaRouter(app: FastifyInstance, { store }: { store: MediaStore }): Promise<void> {
  // Options of its own give it a count of its own, so pictures never use up a cook's recipe requests.
  const countRequest = app.rateLimit({}).bind(app);

  async function respond(reply: FastifyReply, address: PictureAddress): Promise<void> {
    const stored = await store.read(address);
    if (stored) return sendPicture(reply, address, stored);

    // A client that has scrolled on needs no painting, and has no address left to count by.
    if (reply.request.socket.destroyed) return void reply.hijack();

    // Only a picture that costs work counts, so a fast scroll over stored ones is never refused.
    await countRequest(reply.request, reply);
    try {
      const made = await store.make(address);
      return made ? sendPicture(reply, address, made) : refuse(reply, 404, 'No such picture');
    } catch (error) {
      if (!(error instanceof QueueFullError)) throw error;
      return refuse(reply.header('retry-after', RETRY_SECONDS), 503, 'Too many pictures are waiting to be painted');
    }
  }

  app.withTypeProvider<ZodTypeProvider>().get(`${MEDIA_PREFIX}:size/:file`, { schema }, ({ params }, reply) => {
    const [recipeId = '', hash = ''] = params.file.split('.');
    return respond(reply, { recipeId, hash, size: params.size });
  });
}
