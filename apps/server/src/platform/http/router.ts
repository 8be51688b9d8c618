import { explainIssue } from '@smart-community/core/api/explain';
import { problem, problems } from '@smart-community/core/api/problem';
import { COMMUNITY_HEADER, type ParamsOf, type ReplyOf, type Route } from '@smart-community/core/api/route';
import { isPermission } from '@smart-community/core/people/permissions';
import { joinPhrases, languageOf, phrase, type Language } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import assert from 'node:assert';
import type { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import type { z } from 'zod';
import { admit, type Caller, type Person } from '../caller';
import type { RateLimit, RateLimiter } from '../rate-limits';

const PER_PERSON: RateLimit = { max: 1200, per: MINUTE };
// A whole estate can sit behind one address.
const PER_ANONYMOUS_CLIENT: RateLimit = { max: 3000, per: MINUTE };

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface Call<R extends Route> {
  caller: R['access'] extends 'public' ? null : R['access'] extends 'signedIn' ? Person : Caller;
  params: ParamsOf<R>;
  query: Parsed<R['query']>;
  body: R['uploadLimit'] extends number ? Buffer : Parsed<R['body']>;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface FileReply {
  type: string;
  content: Buffer | string | Readable;
  /** Offers the file as a download under this name. */
  name?: string;
}

export type Handler<R extends Route> = (
  call: Call<R>,
) => Promise<R['reply'] extends 'file' ? FileReply : ReplyOf<R>>;

interface RouterParts {
  http: FastifyInstance;
  limiter: RateLimiter;
  authenticate(accessToken: string): Promise<Person | null>;
  checkContracts: boolean;
  wasAudited(caller: Caller): boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    declaration?: Route;
  }
  interface FastifyRequest {
    caller: Person | Caller | null;
  }
}

/** Parses one part of a request, or refuses it with the field and the cause. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const issue = parsed.error.issues[0]!;
  const field = issue.path.join('.').slice(0, 100);
  throw problems.invalid(
    field,
    joinPhrases([field || phrase('The body', '请求体'), explainIssue(issue)], ': '),
  );
}

function sendFile(reply: FastifyReply, { type, content, name }: FileReply): FastifyReply {
  if (name) {
    const encoded = encodeURIComponent(name).replace(/['()*]/g, '_');
    reply.header('content-disposition', `attachment; filename*=UTF-8''${encoded}`);
  }
  return reply.type(type).send(content);
}

const stopping = problem(
  503,
  'stopping',
  'The server is restarting. Try again shortly',
  '服务器正在重启，请稍后重试',
);
const needsBytes = problem(
  415,
  'unsupported_type',
  'Send the file’s bytes as application/octet-stream',
  '请以 application/octet-stream 发送文件内容',
);

function bodyOf(route: Route, body: unknown): unknown {
  if (!route.uploadLimit) return route.body && parseInput(route.body, body ?? {});
  if (body !== undefined && !Buffer.isBuffer(body)) throw needsBytes();
  return body ?? Buffer.alloc(0);
}

function callOf<R extends Route>(route: R, request: FastifyRequest, reply: FastifyReply): Call<R> {
  // PostgreSQL fails on a NUL instead of finding nothing.
  if (request.url.includes('%00')) throw problems.notFound();
  return {
    caller: request.caller,
    params: request.params,
    query: route.query && parseInput(route.query, request.query),
    body: bodyOf(route, request.body),
    language: languageOf(request.headers['accept-language']),
    request,
    reply,
  } as Call<R>;
}

/** The only way to add an API route, so that none exists without saying who may call it. */
export class Router {
  readonly routes: Route[] = [];
  private inFlight = 0;
  private isStopping = false;

  constructor(private readonly parts: RouterParts) {
    parts.http.decorateRequest('caller', null);
  }

  add<R extends Route>(route: R, handler: NoInfer<Handler<R>>): void {
    this.routes.push(route);
    this.parts.http.route({
      method: route.method,
      url: route.path,
      config: { declaration: route },
      ...(route.uploadLimit && { bodyLimit: route.uploadLimit }),
      // Before the body is read, so that a stranger cannot make the server buffer an upload.
      onRequest: request => this.guard(route, request),
      handler: async (request, reply) => {
        this.inFlight += 1;
        try {
          const result = await handler(callOf(route, request, reply));
          if (this.parts.checkContracts) this.checkContract(route, request, result);
          return route.reply === 'file' ? sendFile(reply, result as FileReply) : result;
        } finally {
          this.inFlight -= 1;
        }
      },
    });
  }

  /** Refuses new requests, and resolves once those in flight have been answered. */
  async drained(): Promise<void> {
    this.isStopping = true;
    while (this.inFlight > 0) await setTimeout(10);
  }

  private async guard({ access }: Route, request: FastifyRequest): Promise<void> {
    if (this.isStopping) throw stopping();
    if (access === 'public') return this.parts.limiter.spend(PER_ANONYMOUS_CLIENT, request.ip);
    const token = /^bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const person = token && (await this.parts.authenticate(token));
    if (!person) throw problems.signedOut();
    this.parts.limiter.spend(PER_PERSON, person.userId);
    person.askedCommunityId = (request.headers[COMMUNITY_HEADER] as string | undefined) || null;
    request.caller = access === 'signedIn' ? person : admit(person, access);
  }

  private checkContract(route: Route, { caller }: FastifyRequest, result: unknown): void {
    const name = `${route.method} ${route.path}`;
    if (route.reply !== 'file') {
      const sent: unknown = JSON.parse(JSON.stringify(result));
      assert.deepStrictEqual(sent, route.reply.parse(sent), `${name} sent fields that its schema lacks`);
    }
    if (route.method !== 'GET' && isPermission(route.access) && !route.unaudited) {
      assert(this.parts.wasAudited(caller as Caller), `${name} left nothing in the audit trail`);
    }
  }
}
