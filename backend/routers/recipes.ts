import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

import {
  deletionsSchema,
  recipeIdSchema,
  recipePageSchema,
  recipeSchema,
  summaryPageSchema,
} from '@core/recipe/schema';

import { errorSchema, refuse } from '../http/errors';
import { changePage, listPage, oneRecipe } from '../reading/pages';
import { changeParameters, listParameters } from '../reading/parameters';
import type { CatalogReader, Render } from '../reading/reader';

interface RecipeRouterOptions {
  reader: CatalogReader;
  publicUrl?: string;
}

const HOST = /^([\w.-]{1,253}|\[[\da-f:.]{2,45}\])(:\d{1,5})?$/i;
const REFUSALS = { 400: errorSchema, 429: errorSchema };

const SCHEMAS = {
  list: {
    summary: 'A page of recipes',
    querystring: listParameters,
    response: { 200: z.union([recipePageSchema, summaryPageSchema]), ...REFUSALS },
  },
  changes: {
    summary: 'What was changed or deleted after a stamp',
    querystring: changeParameters,
    response: {
      200: z.union([recipePageSchema.extend(deletionsSchema.shape), summaryPageSchema.extend(deletionsSchema.shape)]),
      ...REFUSALS,
    },
  },
  one: {
    summary: 'One recipe',
    params: z.object({ id: recipeIdSchema }),
    response: { 200: recipeSchema, 404: errorSchema, ...REFUSALS },
  },
};

function originOf({ host, protocol }: FastifyRequest): string | undefined {
  return HOST.test(host) ? `${protocol === 'https' ? 'https' : 'http'}://${host}` : undefined;
}

export async function recipeRouter(app: FastifyInstance, { reader, publicUrl }: RecipeRouterOptions): Promise<void> {
  async function respond(request: FastifyRequest, reply: FastifyReply, render: Render): Promise<void> {
    const origin = publicUrl ?? originOf(request);
    if (!origin) return refuse(reply, 400, 'Host: is not a host name', ['Host']);
    const answer = await reader.answer(origin, request.url, render);
    if (!answer) return refuse(reply, 404, 'No such recipe');
    return reply.send(await answer.bodyFor(request, reply));
  }

  app.addHook('onRequest', app.rateLimit());
  app
    .withTypeProvider<ZodTypeProvider>()
    .get('/recipes', { schema: SCHEMAS.list }, (request, reply) =>
      respond(request, reply, (edition) => listPage(edition, request.query)),
    )
    .get('/recipes/updated', { schema: SCHEMAS.changes }, (request, reply) =>
      respond(request, reply, (edition) => changePage(edition, request.query)),
    )
    .get('/recipes/:id', { schema: SCHEMAS.one }, (request, reply) =>
      respond(request, reply, (edition) => oneRecipe(edition, request.params.id)),
    );
}
