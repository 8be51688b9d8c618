import { escapeHtml } from '@smart-community/core/rich-text/escape';
import { hash } from 'node:crypto';

// Posts a `PlayerSignal`. The source is set here, so that no event comes before its listener.
const SCRIPT = `
const tell = signal => window.ReactNativeWebView ? ReactNativeWebView.postMessage(signal) : parent.postMessage(signal, location.origin);
const video = document.querySelector('video');
if (video) {
  video.onloadedmetadata = () => tell('ready');
  video.onended = () => tell('ended');
  video.onerror = () => tell('failed');
  video.src = video.dataset.source;
} else tell('failed');`;

const STYLE = 'html, body, video { display: block; width: 100%; height: 100%; margin: 0; background: #000 }';

const allow = (inline: string): string => `'sha256-${hash('sha256', inline, 'base64')}'`;

export interface PlayerPage {
  headers: Record<string, string>;
  html: string;
}

/** With no lesson, a page that only reports the failure. */
export function playerPage(lesson?: { title: string; videoUrl: string }): PlayerPage {
  // Any HTTPS host, since video hosts redirect. A plain HTTP address is a loopback one.
  const plainOrigin = /^http:\/\/[^/]+/i.exec(lesson?.videoUrl ?? '') ?? [];
  const policy = [
    "default-src 'none'",
    ['media-src', "'self'", 'https:', ...plainOrigin].join(' '),
    `script-src ${allow(SCRIPT)}`,
    `style-src ${allow(STYLE)}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'self'",
  ];
  const title = escapeHtml(lesson?.title ?? '');
  const video = lesson
    ? `<video controls autoplay playsinline aria-label="${title}" data-source="${escapeHtml(lesson.videoUrl)}"></video>`
    : '';
  return {
    // The address is a key, so it must reach no cache and no video host.
    headers: {
      'content-security-policy': policy.join('; '),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    },
    html: `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLE}</style><body>${video}<script>${SCRIPT}</script>`,
  };
}
