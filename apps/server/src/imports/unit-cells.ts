import {
  buildingLabel,
  unitInput,
  unitKey,
  unitLabel,
  type UnitAddress,
} from '@smart-community/core/people/units';
import { phrase, type Phrase } from '@smart-community/core/phrase';
import type { Db } from '../platform/database/store';
import type { Columns } from './columns';
import { readAll } from './pace';
import type { SheetRow } from './row';

/** The columns that name a home, for every file that has them. */
export const unitColumns: Columns<keyof UnitAddress> = {
  building: {
    heading: phrase('Building', '楼栋'),
    synonyms: ['楼号', '栋号', '楼栋号', '幢', '栋', 'Block'],
    required: true,
    fillsDown: true,
  },
  entrance: { heading: phrase('Entrance', '单元'), synonyms: ['单元号', 'Staircase'], fillsDown: true },
  number: {
    heading: phrase('Number', '房号'),
    synonyms: ['房间号', '门牌号', '室号', 'Room', 'Unit', 'Unit No', 'Apartment'],
    required: true,
  },
};

export function readUnitAddress<Key extends string>(row: SheetRow<Key | keyof UnitAddress>): UnitAddress {
  function part(key: keyof UnitAddress): string {
    const cell = row.cells[key];
    if (/^\d([.,]\d+)?e\+\d+$/i.test(cell))
      row.refuse(
        phrase(
          'The spreadsheet has changed this. Format the column as text',
          '该内容已被表格改写，请将该列设为文本',
        ),
        key,
      );
    // Some programs save building 3 as 3.0.
    return row.parse(key, unitInput.shape[key], cell.replace(/^(\d+)\.0+$/, '$1'));
  }
  return { building: part('building'), entrance: part('entrance'), number: part('number') };
}

/** Gives an address's unit id, or says which part of the address is unknown. */
export async function unitFinder(
  db: Db,
  communityId: string,
): Promise<(address: UnitAddress) => string | Phrase> {
  const ids = new Map<string, string>();
  const hasEntrances = new Map<string, boolean>();
  const buildingOf = (key: string): string => key.slice(0, key.indexOf('\t'));
  const units = db
    .selectFrom('units')
    .select(['id', 'sortKey', 'entrance'])
    .where('communityId', '=', communityId);
  await readAll(units, ['sortKey'], ({ id, sortKey, entrance }) => {
    ids.set(sortKey, id);
    hasEntrances.set(buildingOf(sortKey), entrance !== '');
  });
  return address => {
    const key = unitKey(address);
    const id = ids.get(key);
    if (id) return id;
    const [building, unit] = [buildingLabel(address.building), unitLabel(address)];
    if (!hasEntrances.has(buildingOf(key)))
      return phrase(
        `There is no building ${address.building}. Check it, or add its units first`,
        `没有 ${building.zh}。请核对，或先添加其房屋`,
      );
    if (address.entrance === '' && hasEntrances.get(buildingOf(key)))
      return phrase(`${building.en} has entrances. Say which`, `${building.zh} 分单元，请填写单元`);
    return phrase(
      `There is no unit ${unit.en}. Check it, or add it first`,
      `没有房屋 ${unit.zh}。请核对，或先添加该房屋`,
    );
  };
}
