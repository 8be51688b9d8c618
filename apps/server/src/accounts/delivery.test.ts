import { signInApi } from '@smart-community/core/accounts/sign-in';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { World } from '../../../../testing/world';

/** A server with its real courier instead of the stand-in's outbox. */
async function serverWith(env) {
  const world = await new World({
    env: { ...env, LOG_LEVEL: 'debug' },
    courier: undefined,
    rateLimits: true,
  }).start();
  onTestFinished(() => world.stop());
  const request = to => world.stranger.call(signInApi.requestCode, { body: { to } });
  const verify = (to, code) => world.stranger.call(signInApi.verify, { body: { to, code } });
  return { world, request, verify };
}

async function portOf(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

test('a code goes out by SMTP, and appears in no reply or log', async () => {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) =>
      void text(stream).then(body => done(void mails.push({ to: envelope.rcptTo[0].address, body }))),
  });
  const { world, request, verify } = await serverWith({
    SMTP_URL: `smtp://127.0.0.1:${await portOf(smtp.server)}`,
    MAIL_FROM: 'office@example.com',
  });
  expect(await request('Reader@Example.com')).toEqual({ delivery: 'sent' });
  expect(mails[0].to).toBe('reader@example.com');
  const [, code] = /(\d{6}) is your/.exec(mails[0].body);
  const { accessToken } = await verify('reader@example.com', code);
  expect(world.logs.join('')).toContain('/auth/verify');
  expect(world.logs.join('')).not.toMatch(new RegExp(`\\b${code}\\b|${accessToken}`));
  expect(await request('13800138000')).toEqual({ delivery: 'office' });
});

test('a code goes out through the SMS relay, whose failure is reported, six times an hour at most', async () => {
  const posts = [];
  const relay = createServer(async (request, response) => {
    posts.push({ ...(await json(request)), authorization: request.headers.authorization });
    response.writeHead(posts.length === 2 ? 500 : 204).end();
  });
  const { request, verify } = await serverWith({
    SMS_WEBHOOK_URL: `http://127.0.0.1:${await portOf(relay)}/sms`,
    SMS_WEBHOOK_TOKEN: 'relay-token',
  });
  await request('138 0013 8000');
  expect(posts).toMatchObject([{ to: '+8613800138000', authorization: 'Bearer relay-token' }]);
  expect(await verify('13800138000', posts[0].code)).toHaveProperty('refreshToken');
  await expect(request('13800138000')).rejects.toMatchObject({ status: 502, code: 'code_not_sent' });
  for (let sent = 2; sent < 6; sent += 1) await request('13800138000');
  await expect(request('13800138000')).rejects.toMatchObject({ status: 429 });
  expect(posts).toHaveLength(6);
});
