import { escapeHtml } from '@smart-community/core/rich-text/escape';
import type { Community } from '@smart-community/core/communities/api';
import { isPassCode, spacedPin } from '@smart-community/core/doors/pass-code';
import { passApi } from '@smart-community/core/passes/api';
import { statusOf, worksUntil, type PassStatus } from '@smart-community/core/passes/status';
import { visitRule, windowLabel } from '@smart-community/core/passes/wording';
import { phrase, say, type Language, type Phrase } from '@smart-community/core/phrase';
import { getCommunity } from '../communities/queries';
import type { Server } from '../platform/server';
import { doorsOf, lifeOf, type PassDoor, type PassRow } from './queries';

// The address is a key, so it must reach no cache, search engine or other site.
const HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

// `only light` stops a browser's forced dark mode from inverting the code.
const STYLE = `
:root { color-scheme: only light }
body { margin: 0; padding: 16px; background: #F1F5F9; color: #0F172A; font: 1rem/1.4 system-ui, sans-serif }
main { max-width: 360px; margin: auto; padding: 24px 16px; border-radius: 16px; background: #FFF;
  text-align: center; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 1.5rem; color: #1E40AF }
p, dt { margin: 4px 0; color: #475569 }
dt { font-size: .85rem }
dd { margin: 0 0 12px; font-weight: 600 }
svg { display: block; max-width: 300px; margin: auto }
.pin { font-size: 1.9rem; letter-spacing: .06em }
.note { padding: 12px; border-radius: 12px; background: #FEF3C7; color: #92400E }`;

const TITLE = phrase('Visitor pass', '访客通行证');
const ASK_HOST = phrase('Ask your host for a new one.', '请联系邀请人重新发送。');
const UNKNOWN = phrase('There is no such pass', '通行证不存在');
const endings: Record<Exclude<PassStatus, 'active'>, Phrase> = {
  used: phrase('This pass has been used', '此通行证已使用'),
  expired: phrase('This pass has expired', '此通行证已过期'),
  revoked: phrase('This pass was revoked', '此通行证已撤销'),
};

function asHtml(words: Phrase | string, language: Language): string {
  return escapeHtml(say(words, language));
}

function pageAround(content: string, language: Language): string {
  return `<!doctype html><html lang="${language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${asHtml(TITLE, language)}</title><style>${STYLE}</style><main>${content}</main></html>`;
}

function notice(heading: Phrase, language: Language): string {
  return `<h1>${asHtml(heading, language)}</h1><p>${asHtml(ASK_HOST, language)}</p>`;
}

interface Visit {
  pass: PassRow;
  community: Community;
  doors: PassDoor[];
  now: number;
}

/** Names neither the host nor their unit, since a link gets forwarded. */
async function ticket({ pass, community, doors, now }: Visit, language: Language): Promise<string> {
  const { default: qrCode } = await import('qrcode');
  const picture = await qrCode.toString(pass.code, { type: 'svg', errorCorrectionLevel: 'M', margin: 4 });
  const html = (words: Phrase | string): string => asHtml(words, language);
  const fact = (name: Phrase, value: string | null): string =>
    value ? `<dt>${html(name)}</dt><dd>${html(value)}</dd>` : '';
  const notYet = phrase('Not valid yet. It works from the time below.', '尚未生效，请在下方时段内使用。');
  return `<h1>${html(community.name)}</h1>
<p>${html(phrase(`Visitor pass for ${pass.visitorName}`, `${pass.visitorName}的访客通行证`))}</p>
${now < pass.validFrom ? `<p class="note">${html(notYet)}</p>` : ''}
<div role="img" aria-label="${html(phrase('QR code for the door’s reader', '门禁二维码'))}">${picture}</div>
<dl><dt>${html(phrase('Show the code to the reader, or key in', '请出示二维码，或在键盘输入密码'))}</dt>
<dd class="pin">${spacedPin(pass.pin)}</dd>
${fact(phrase('Valid (local time)', '有效期（当地时间）'), windowLabel(pass.validFrom, worksUntil(lifeOf(pass)), community.timezone))}
${fact(phrase('Doors', '可通行的门'), doors.map(({ name }) => name).join(' · '))}
${fact(phrase('Car', '车牌'), pass.plate)}</dl>
<p>${html(visitRule(pass.allowsReentry === 1))}</p>`;
}

export function addVisitorPage({ router, store, clock }: Server): void {
  async function contentFor(pass: PassRow, language: Language): Promise<string> {
    const now = clock.now();
    const status = statusOf(lifeOf(pass), now);
    const isVisiting = status === 'used' && now < worksUntil(lifeOf(pass));
    if (status !== 'active' && !isVisiting) return notice(endings[status], language);
    const community = await getCommunity(store.read, pass.communityId);
    return ticket({ pass, community, doors: await doorsOf(store.read, [pass]), now }, language);
  }

  router.add(passApi.page, async ({ params: { code }, language, reply }) => {
    const pass =
      isPassCode(code) &&
      (await store.read.selectFrom('passes').selectAll().where('code', '=', code).executeTakeFirst());
    reply.headers(HEADERS).status(pass ? 200 : 404);
    const content = pass ? await contentFor(pass, language) : notice(UNKNOWN, language);
    return { type: 'text/html; charset=utf-8', content: pageAround(content, language) };
  });
}
