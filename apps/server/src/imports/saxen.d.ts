// saxen ships no types. These cover the part that read-xlsx.ts uses.
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (
        name: string,
        attributes: () => Record<string, string>,
        decode: (text: string) => string,
      ) => void,
    ): void;
    write(xml: string): void;
    end(): void;
  }
}
