// saxen ships no types. These cover the part that xlsx-book.ts uses.
declare module 'saxen' {
  export class Parser {
    on(event: 'openTag', listener: (name: string, attributes: () => Record<string, string>) => void): void;
    on(event: 'closeTag' | 'cdata', listener: (nameOrText: string) => void): void;
    on(event: 'text', listener: (text: string) => void): void;
    write(xml: string): void;
    end(): void;
  }
  export function decode(text: string): string;
}
