import type { ServicePhone } from './entries';

const escaped = (text: string): string => text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

/** A vCard 3.0. Rota numbers are left out, since a saved contact does not follow the shifts. */
export function contactCard(entry: ServicePhone, communityName: string): string {
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${escaped(entry.label)};;;;`,
    `FN:${escaped(entry.label)}`,
    `ORG:${escaped(communityName)}`,
    ...[entry, ...entry.otherNumbers].map(({ dial }) => `TEL;TYPE=WORK:${dial.slice('tel:'.length)}`),
    ...(entry.note ? [`NOTE:${escaped(entry.note)}`] : []),
    'END:VCARD',
    '',
  ].join('\r\n');
}
