import { linesOf, type Dialable, type ServicePhone } from './entries';

const MOBILE_IN_TEXT = /1[3-9](?:[\s-]*\d){9}/;

/**
 * The directory as pending members and the lobby see it, by id. A number that is members-only
 * anywhere is withheld everywhere, except a public short number such as 119.
 */
export function publicViewOf(entries: ServicePhone[]): Map<string, ServicePhone> {
  const guarded = entries.flatMap(entry =>
    entry.membersOnly
      ? linesOf(entry)
      : [...entry.otherNumbers, ...entry.rota].filter(line => line.membersOnly),
  );
  const secret = new Set(guarded.filter(({ number }) => number.length > 5).map(({ dial }) => dial));
  const isShown = ({ dial, membersOnly }: Dialable & { membersOnly: boolean }): boolean =>
    !membersOnly && !secret.has(dial);
  const shown = new Map(entries.filter(isShown).map(entry => [entry.id, entry]));
  for (const [id, entry] of shown) {
    shown.set(id, {
      ...entry,
      note: MOBILE_IN_TEXT.test(entry.note.normalize('NFKC')) ? '' : entry.note,
      otherNumbers: entry.otherNumbers.filter(isShown),
      rota: entry.rota.filter(isShown),
      fallbackId: entry.fallbackId && shown.has(entry.fallbackId) ? entry.fallbackId : null,
    });
  }
  return shown;
}
