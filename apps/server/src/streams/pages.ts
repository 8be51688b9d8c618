import { problems } from '@smart-community/core/api/problem';
import { pageApi } from '@smart-community/core/streams/api';
import type { FastifyReply } from 'fastify';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { FileReply } from '../platform/http/router';
import type { Server } from '../platform/server';

const TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };
const ASSET = /^(stream|station)\.(js|css)$/;

function policyFor(reply: FastifyReply, framing: string): string {
  // Older WebKit does not count WebSockets to a page's own host as 'self'.
  const { host } = reply.request;
  const sockets = /^[\w.:-]+$/.test(host) ? ` ws://${host} wss://${host}` : '';
  const sources = `default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'${sockets}`;
  return `${sources}; base-uri 'none'; form-action 'none'; ${framing}`;
}

/** Serves the stream and door-station pages, which are built from apps/server/pages beside the browser app. */
export function addPageRoutes({ router, options: { webRoot } }: Server): void {
  async function send(reply: FastifyReply, name: string, framing?: string): Promise<FileReply> {
    if (!webRoot) throw problems.notFound();
    reply.headers({ 'cache-control': 'no-cache', 'referrer-policy': 'no-referrer' });
    if (framing) reply.header('content-security-policy', policyFor(reply, framing));
    return {
      type: `${TYPES[extname(name)]}; charset=utf-8`,
      content: await readFile(join(webRoot, '../pages', name)),
    };
  }

  router.add(pageApi.stream, ({ reply }) => send(reply, 'stream.html', "frame-ancestors 'self'"));
  router.add(pageApi.station, ({ reply }) =>
    send(reply, 'station.html', "frame-src 'self'; frame-ancestors 'none'"),
  );
  router.add(pageApi.asset, async ({ reply, params: { name } }) => {
    if (!ASSET.test(name)) throw problems.notFound();
    return send(reply, name);
  });
}
