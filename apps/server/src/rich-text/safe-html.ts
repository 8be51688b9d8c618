import { problems } from '@smart-community/core/api/problem';
import { phrase } from '@smart-community/core/phrase';
import { Marked, Tokenizer } from 'marked';
import sanitizeHtml from 'sanitize-html';

const LINK = /^(https?:\/\/[^\s/]|tel:|mailto:)/i;
const BARE_ADDRESS = /^(https?:\/\/|www\.)[!-~]+/i;

// Each change from plain Markdown keeps ordinary office writing, above all Chinese, as it was typed.
const markdown = new Marked({
  breaks: true,
  tokenizer: {
    // An indented paragraph is not program code.
    code: () => undefined,
    // "9:00~12:00, 14:00~17:00" strikes nothing through.
    del: source => (source.startsWith('~~') ? false : undefined),
    // "**注意：**请" is bold, though no space follows the mark, and "2*3*4" is a size.
    emStrong(source, _masked, before = '') {
      if (/\d/.test(before) && /^\*[^*]/.test(source)) return undefined;
      const [raw, mark, text] = /^(\*\*?)([^\s*](?:[^*\n]*[^\s*])?)\1(?!\*)/.exec(source) ?? [];
      if (!raw || !text || !/\P{ASCII}/u.test(text)) return false;
      return { type: mark === '*' ? 'em' : 'strong', raw, text, tokens: this.lexer.inlineTokens(text) };
    },
    // An address ends where Chinese begins, though no space follows it.
    url(source) {
      const [address] = BARE_ADDRESS.exec(source) ?? [];
      return address ? Tokenizer.prototype.url.call(this, address) : false;
    },
  },
});

// No images or styles: nothing is fetched that could track a reader, and the reader's theme always holds.
const allowed: sanitizeHtml.IOptions = {
  allowedTags:
    'h1 h2 h3 h4 h5 h6 p div br hr blockquote pre code ul ol li a b strong i em u s del sub sup table caption thead tbody tr th td'.split(
      ' ',
    ),
  allowedAttributes: { a: ['href'], ol: ['start'], th: ['colspan', 'rowspan'], td: ['colspan', 'rowspan'] },
  allowedSchemes: ['http', 'https', 'tel', 'mailto'],
  nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'xmp'],
  nestingLimit: 20,
  transformTags: {
    a: (tagName, { href = '' }) => ({ tagName, attribs: { href: LINK.test(href) ? href : '' } }),
  },
};

export function toSafeHtml(source: string): string {
  try {
    return sanitizeHtml(markdown.parse(source, { async: false }), allowed).trim();
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw problems.invalid('body', phrase('Quotes or lists are nested too deeply', '引用或列表的层级过多'));
  }
}
