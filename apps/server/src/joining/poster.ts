import { escapeHtml } from '@smart-community/core/rich-text/escape';
import { problems } from '@smart-community/core/api/problem';
import { posterApi } from '@smart-community/core/joining/api';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { communityColumns, getCommunity } from '../communities/queries';
import type { Server } from '../platform/server';

const STYLE = `@page { size: A4; margin: 16mm }
body { font: 16pt/1.35 system-ui, sans-serif; color: #0F172A; max-width: 178mm; margin: auto; text-align: center; overflow-wrap: anywhere }
h1 { font-size: 30pt; margin: 6mm 0 0; color: #1E40AF } h2 { font-size: 22pt; margin: 4mm 0 0 }
svg { width: 125mm; max-width: 100% } ol { text-align: left; margin: 6mm 0 0 } li { margin-bottom: 4mm }
span { display: block; font-size: 0.8em; color: #475569 } code { display: block; font-size: 10pt }`;

const heading = phrase('Open the doors with your phone', '用手机开门');
const steps = [
  phrase('Scan the code with your camera.', '用手机相机扫描二维码。'),
  phrase(
    'Sign in with the mobile number or e-mail that the office has for you.',
    '使用在物业登记的手机号或邮箱登录。',
  ),
  phrase(
    'Confirm your home. If it is not shown, choose it and send a photo as proof.',
    '确认您的房屋即可入住。如未显示，请选择房屋并上传居住证明。',
  ),
];

const inBoth = ({ en, zh }: Phrase): string => `${zh}<span lang="en">${en}</span>`;

/** The link only names the community, so a photo of the poster admits nobody. */
export function addPosterRoutes(server: Server): void {
  const { router, store } = server;
  const linkTo = (communityId: string): string => `${server.publicUrl()}/#join=${communityId}`;

  router.add(posterApi.link, async ({ caller }) => ({ url: linkTo(caller.communityId) }));

  router.add(posterApi.community, ({ params }) =>
    store.read
      .selectFrom('communities')
      .select(communityColumns)
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(problems.notFound),
  );

  router.add(posterApi.poster, async ({ caller: { communityId }, language }) => {
    const { name } = await getCommunity(store.read, communityId);
    const { default: qr } = await import('qrcode');
    const content = [
      '<!doctype html><html lang="zh"><meta charset="utf-8"><meta name="viewport" content="width=device-width">',
      `<title>${escapeHtml(name)}</title><style>${STYLE}</style><h1>${escapeHtml(name)}</h1><h2>${inBoth(heading)}</h2>`,
      await qr.toString(linkTo(communityId), { type: 'svg', errorCorrectionLevel: 'Q' }),
      `<code>${escapeHtml(linkTo(communityId))}</code>`,
      `<ol>${steps.map(step => `<li>${inBoth(step)}</li>`).join('')}</ol>`,
    ].join('\n');
    return {
      type: 'text/html; charset=utf-8',
      name: `${phrase('Lobby poster', '大堂海报')[language]}.html`,
      content,
    };
  });
}
