import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

/** JSON and pictures are public and are never a page, so they need only these. */
export function setDataHeaders(_request: FastifyRequest, reply: FastifyReply, done: HookHandlerDoneFunction): void {
  reply
    .header('x-content-type-options', 'nosniff')
    .header('content-security-policy', "default-src 'none'; frame-ancestors 'none'");
  done();
}

const SELF = "'self'";
const LOCAL = [SELF, 'blob:', 'data:'];

/** For the web app and the API's page. Nothing here asks for HTTPS, since phones on a home network come without it. */
export const PAGE_HEADERS: FastifyHelmetOptions = {
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: LOCAL,
      fontSrc: LOCAL,
      mediaSrc: LOCAL,
      connectSrc: LOCAL,
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: [SELF],
    },
  },
};
