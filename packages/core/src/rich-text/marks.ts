export type Mark = 'heading' | 'bold' | 'italic' | 'bullets' | 'numbers' | 'link';

export interface Selection {
  start: number;
  end: number;
}
export interface Typed extends Selection {
  text: string;
}

const LINE_MARK = /^(#{1,6}|[-*]|\d+\.) /;
const linePrefixes = {
  heading: { pattern: /^#{1,6} /, make: () => '## ' },
  bullets: { pattern: /^[-*] /, make: () => '- ' },
  numbers: { pattern: /^\d+\. /, make: (index: number) => `${index + 1}. ` },
};
const wrappers = { bold: ['**', '**'], italic: ['*', '*'], link: ['[', '](https://)'] } as const;

function markLines({ text, start, end }: Typed, mark: keyof typeof linePrefixes): Typed {
  const { pattern, make } = linePrefixes[mark];
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', end > start && text[end - 1] === '\n' ? end - 1 : end);
  const lines = text.slice(from, to).split('\n');
  const isMarked = lines.every(line => pattern.test(line));
  const marked = lines
    .map((line, index) => (isMarked ? '' : make(index)) + line.replace(LINE_MARK, ''))
    .join('\n');
  const caret = from + marked.length;
  return { text: text.slice(0, from) + marked + text.slice(to), start: caret, end: caret };
}

function wrap({ text, start, end }: Typed, mark: keyof typeof wrappers, sample: string): Typed {
  const [open, close] = wrappers[mark];
  const selected = text.slice(start, end);
  // Markdown ignores a mark that has a space on its inner side, or that spans paragraphs.
  const from = end - selected.trimStart().length;
  const words = selected.trim() || sample;
  const inner = mark === 'link' ? words : words.replace(/\s*\n\s*/g, gap => close + gap + open);
  const marked = text.slice(0, from) + open + inner + close + text.slice(from + selected.trim().length);
  const innerEnd = from + open.length + inner.length;
  if (mark !== 'link') return { text: marked, start: from + open.length, end: innerEnd };
  const caret = innerEnd + close.length - 1;
  return { text: marked, start: caret, end: caret };
}

/** What a toolbar button does to the text and its selection. `sample` stands in when nothing is selected. */
export function applyMark(typed: Typed, mark: Mark, sample: string): Typed {
  const within = (at: number): number => Math.min(at, typed.text.length);
  const [start, end] = [Math.min(typed.start, typed.end), Math.max(typed.start, typed.end)];
  const current = { text: typed.text, start: within(start), end: within(end) };
  return mark === 'heading' || mark === 'bullets' || mark === 'numbers'
    ? markLines(current, mark)
    : wrap(current, mark, sample);
}
