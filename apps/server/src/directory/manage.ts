import { problems } from '@smart-community/core/api/problem';
import type { ServicePhone } from '@smart-community/core/directory/entries';
import {
  directoryManageApi as api,
  entryInput,
  type EntryDetails,
} from '@smart-community/core/directory/manage';
import { starterSet } from '@smart-community/core/directory/starter-set';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import { toIso } from '@smart-community/core/time';
import { v7 as newId } from 'uuid';
import { audit } from '../audit/record';
import type { Caller } from '../platform/caller';
import type { Tx } from '../platform/database/store';
import type { Server } from '../platform/server';
import { idOfNew } from '../retries';
import { DirectoryEdit, loadSpeller } from './entries';
import { closeReports } from './reports';

function did(en: string, zh: string, { label, number }: ServicePhone): Phrase {
  return phrase(`${en} service phone ${label} (${number})`, `${zh}服务电话 ${label}（${number}）`);
}

function checkFallback(edit: DirectoryEdit, id: string, { fallbackId }: EntryDetails): void {
  if (fallbackId && (fallbackId === id || !edit.has(fallbackId)))
    throw problems.invalid(
      'fallbackId',
      phrase('Choose another entry of this directory', '请选择电话簿中的其他条目'),
    );
}

export function addManageRoutes(server: Server): void {
  const { router, store } = server;

  /** `work` answers what to audit and what to reply. */
  function editing<Reply>(
    caller: Caller,
    work: (edit: DirectoryEdit, tx: Tx) => Promise<[Phrase, Reply]>,
  ): Promise<Reply> {
    return store.write(async tx => {
      const edit = await DirectoryEdit.begin(server, tx, caller.communityId);
      const [what, reply] = await work(edit, tx);
      await edit.save();
      await audit(tx, caller, what);
      return reply;
    });
  }

  router.add(api.create, async ({ caller, body: { requestId, ...details } }) => {
    const spell = await loadSpeller();
    const id = idOfNew('phone', caller, requestId);
    return editing(caller, async edit => {
      checkFallback(edit, id, details);
      const entry = edit.put(id, details, spell);
      return [did('Added', '添加了', entry), entry];
    });
  });

  router.add(api.update, async ({ caller, params, body: { requestId: _unused, ...details } }) => {
    const spell = await loadSpeller();
    return editing(caller, async edit => {
      const { id } = edit.get(params.id);
      checkFallback(edit, id, details);
      const entry = edit.put(id, details, spell);
      return [did('Changed', '修改了', entry), entry];
    });
  });

  router.add(api.remove, ({ caller, params }) =>
    editing(caller, async edit => {
      const entry = edit.get(params.id);
      await edit.remove(entry.id);
      return [did('Deleted', '删除了', entry), {}];
    }),
  );

  router.add(api.move, ({ caller, params, body: { to } }) =>
    editing(caller, async edit => {
      const [entry, { entries }] = [edit.get(params.id), edit];
      const neighbour = entries[entries.indexOf(entry) + (to === 'up' ? -1 : 1)];
      if (to === 'top') edit.change(entry.id, { order: entries[0]!.order - 1 });
      else if (neighbour) {
        edit.change(entry.id, { order: neighbour.order });
        edit.change(neighbour.id, { order: entry.order });
      }
      return [did('Moved', '移动了', entry), {}];
    }),
  );

  router.add(api.check, ({ caller, params }) =>
    editing(caller, async (edit, tx) => {
      const entry = edit.get(params.id);
      edit.change(entry.id, { checkedAt: toIso(tx.now) });
      await closeReports(server, tx, entry, 'right');
      return [did('Checked', '核对了', entry), {}];
    }),
  );

  router.add(api.addStarters, async ({ caller, language }) => {
    const spell = await loadSpeller();
    return editing(caller, async edit => {
      const held = new Set(edit.entries.map(({ number }) => number));
      const lacking = starterSet.filter(({ number }) => !held.has(number));
      for (const starter of lacking)
        edit.put(newId(), entryInput.parse({ ...starter, label: starter.label[language] }), spell);
      const created = lacking.length;
      return [phrase(`Added ${created} national numbers`, `添加了 ${created} 个全国通用号码`), { created }];
    });
  });
}
