/** A key under which a database sorts 2 before 10, and which ignores case and leading zeros. */
export function naturalKey(text: string): string {
  return text.toUpperCase().replace(/\d+/g, digits => digits.replace(/^0+/, '').padStart(6, '0'));
}
