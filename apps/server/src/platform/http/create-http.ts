import fastifyStatic from '@fastify/static';
import { problems } from '@smart-community/core/api/problem';
import { SERVER_TIME_HEADER } from '@smart-community/core/api/route';
import { SECOND, type Clock } from '@smart-community/core/time';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { readFileSync } from 'node:fs';
import type { ServerOptions } from '../server';
import { sendError } from './errors';
import { describeRoutes } from './openapi';

const JSON_LIMIT = 256 * 1024;

const WEB_POLICY = [
  "default-src 'self'",
  "img-src 'self' data: blob:",
  "style-src 'self' 'unsafe-inline'",
  "connect-src 'self' data: blob:",
  "frame-ancestors 'none'",
  "object-src 'none'",
].join('; ');

function acceptBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  // Many clients label a POST as JSON even when it has no body.
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );
  http.addContentTypeParser(
    /^(application\/octet-stream|image\/)/,
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
}

async function serveBrowserBuild(http: FastifyInstance, root: string): Promise<void> {
  await http.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = /[\\/]assets[\\/]/.test(path);
      response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      if (!isHashed) response.setHeader('content-security-policy', WEB_POLICY);
    },
  });
}

export async function createHttp(
  options: ServerOptions,
  clock: Clock,
  log: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const { TLS_CERT, TLS_KEY, TRUSTED_PROXY, LOG_LEVEL } = options.settings;
  const https = TLS_CERT && TLS_KEY ? { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) } : null;
  const http = Fastify({
    https,
    loggerInstance: log,
    childLoggerFactory: () => log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: TRUSTED_PROXY ?? false,
    bodyLimit: JSON_LIMIT,
    requestTimeout: 120 * SECOND,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  }) as unknown as FastifyInstance;

  acceptBodies(http);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(problems.notFound(), request, reply));
  http.addHook('onSend', (request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now()).header('x-content-type-options', 'nosniff');
    if (request.caller && !reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });
  if (LOG_LEVEL === 'debug') {
    http.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug({ method, route: routeOptions.url, status: statusCode, ms: elapsedTime }, 'Answered'),
    );
  }
  await describeRoutes(http);
  if (options.webRoot) await serveBrowserBuild(http, options.webRoot);
  // From here on, a route that skipped the router, and so its guard, stops the server from starting.
  http.addHook('onRoute', ({ url, config }) => {
    if (!config?.declaration) throw new Error(`${url} does not declare who may call it`);
  });
  return http;
}
