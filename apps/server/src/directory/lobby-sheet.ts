import { escapeHtml } from '@smart-community/core/rich-text/escape';
import { serves } from '@smart-community/core/directory/answering';
import {
  categories,
  categoryNames,
  numberLabel,
  type ServicePhone,
} from '@smart-community/core/directory/entries';
import { directoryManageApi } from '@smart-community/core/directory/manage';
import { publicViewOf } from '@smart-community/core/directory/public-view';
import { buildingLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase, say, type Phrase } from '@smart-community/core/phrase';
import { localTime } from '@smart-community/core/time';
import { describeHours } from '@smart-community/core/weekly-hours';
import { getCommunity } from '../communities/queries';
import type { Server } from '../platform/server';
import { readEntries } from './entries';

const STYLE = `@page { size: A4; margin: 16mm }
body { font: 13pt/1.35 system-ui, sans-serif; color: #0F172A; max-width: 180mm; margin: auto; padding: 4mm }
h1 { margin: 0; color: #1E40AF } h2 { font-size: 13pt; margin: 6mm 0 1mm; break-after: avoid }
table { width: 100%; border-collapse: collapse } tr { break-inside: avoid; border-top: 1px solid #CBD5E1 }
td { padding: 2mm 0; vertical-align: top } td + td { text-align: right; font-size: 16pt; font-weight: 700; white-space: nowrap }
small { display: block; color: #475569 } .urgent { color: #B91C1C }`;

/** A lobby is open to anyone, so the sheet shows what a pending member sees. */
export function addLobbySheetRoute({ router, store, clock }: Server): void {
  router.add(directoryManageApi.lobbySheet, async ({ caller, query: { building }, language }) => {
    const community = await getCommunity(store.read, caller.communityId);
    const shown = publicViewOf(await readEntries(store.read, community.id));
    const entries = [...shown.values()].filter(entry => serves(entry, building ? [building] : []));
    const html = (words: Phrase | string): string => escapeHtml(say(words, language));

    function row(entry: ServicePhone): string {
      const fallback = shown.get(entry.fallbackId ?? '');
      const details = joinPhrases([
        describeHours(entry.hours),
        ...entry.buildings.map(name => buildingLabel(name)),
        fallback &&
          joinPhrases([phrase('At other times:', '其他时间：'), fallback.label, numberLabel(fallback)], ' '),
        entry.note,
      ]);
      const numbers = [entry, ...entry.otherNumbers].map(line => html(numberLabel(line))).join('<br>');
      return `<tr><td>${html(entry.label)}<small>${html(details)}</small></td><td>${numbers}</td></tr>`;
    }
    const section = (title: Phrase, listed: ServicePhone[], className = ''): string =>
      listed.length === 0
        ? ''
        : `<section class="${className}"><h2>${html(title)}</h2><table>${listed.map(row).join('')}</table></section>`;

    const title = phrase('Service phones', '服务电话');
    const { date } = localTime(clock.now(), community.timezone);
    const content = [
      `<!doctype html><html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width">`,
      `<title>${html(title)}</title><style>${STYLE}</style><h1>${html(title)}</h1>`,
      `<small>${html(joinPhrases([community.name, building && buildingLabel(building), date]))}</small>`,
      section(
        phrase('In an emergency', '紧急情况'),
        entries.filter(({ emergency }) => emergency),
        'urgent',
      ),
      ...categories.map(category =>
        section(
          categoryNames[category],
          entries.filter(entry => !entry.emergency && entry.category === category),
        ),
      ),
    ].join('\n');
    return { type: 'text/html; charset=utf-8', name: `${title[language]}.html`, content };
  });
}
