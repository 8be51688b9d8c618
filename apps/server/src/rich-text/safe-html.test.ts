import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toSafeHtml } from './safe-html';

test.each([
  ['## Water\n**off** on\nFriday', '<h2>Water</h2>\n<p><strong>off</strong> on<br />Friday</p>'],
  ['<p>Pasted <b>HTML</b></p>', '<p>Pasted <b>HTML</b></p>'],
  ['**注意：**请储水', '<p><strong>注意：</strong>请储水</p>'],
  ['9:00~12:00，14:00~17:00 ~~old~~', '<p>9:00~12:00，14:00~17:00 <del>old</del></p>'],
  ['柜子 2*3*4 米', '<p>柜子 2*3*4 米</p>'],
  ['    各位业主：', '<p>各位业主：</p>'],
  [
    '见https://example.com/a，谢谢',
    '<p>见<a href="https://example.com/a">https://example.com/a</a>，谢谢</p>',
  ],
  ['1 < 2 & [call](tel:110)', '<p>1 &lt; 2 &amp; <a href="tel:110">call</a></p>'],
])('%j reads as typed', (source, html) => {
  expect(toSafeHtml(source)).toBe(html);
});

const unwanted = [
  '<script>alert(1)</script>',
  '<img src="https://example.com/pixel.gif" onerror="alert(1)">',
  '![](https://example.com/pixel.gif)',
  '[a](javascript:alert(1))',
  '<a href="//example.com" ping="https://example.com">a</a>',
  '[a](/me/export)',
  '<p style="background:url(https://example.com/a)" onclick="alert(1)">a</p>',
  '<style>@import "https://example.com/a.css"</style>',
  '<iframe src="https://example.com"></iframe>',
  '<form action="https://example.com"><input name="code"></form>',
  '<meta http-equiv="refresh" content="0;url=https://example.com">',
  '<svg><a xlink:href="javascript:alert(1)">a</a></svg>',
];

test('whatever is mixed and however it is cut, only plain markup and outside links remain', () => {
  const piece = fc.tuple(fc.constantFrom(...unwanted, '\n\n', '`', '<!--', '> ', '**水**'), fc.nat(120));
  const plain = /^<\/?(p|br|a|code|pre|strong|em|blockquote)( href="https?:\/\/[^"]*")?( \/)?>$/;
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 8 }), pieces => {
      const html = toSafeHtml(pieces.map(([text, length]) => text.slice(0, length)).join(''));
      expect(html.match(/<[^>]*>?/g)?.filter(tag => !plain.test(tag)) ?? []).toEqual([]);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('nesting without end is refused with its cause', () => {
  expect(() => toSafeHtml('>'.repeat(20_000))).toThrow('nested too deeply');
});
