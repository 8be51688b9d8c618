import { z } from 'zod';
import { done, id, optionalText, orNone, typedNumber } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { problem } from '../api/problem';
import { route } from '../api/route';
import { naturalKey } from '../natural-key';
import { joinPhrases, phrase, type Phrase } from '../phrase';

export const unitAddressSchema = z.object({ building: z.string(), entrance: z.string(), number: z.string() });
/** `entrance` (单元) is empty where a building has only one. */
export type UnitAddress = z.output<typeof unitAddressSchema>;

/** One spelling for what people write as "３栋", "3号楼" or "Building 03". */
function addressPart(decoration: RegExp, keepZeros = false): z.ZodType<string, string> {
  return optionalText(40).transform(typed => {
    const spaced = typed.normalize('NFKC').replace(/\s+/g, ' ');
    const bare = spaced.replace(decoration, '').trim();
    // Only codes lose their decoration: "综合楼" is a name, and "3楼" is building 3.
    if (!/^[a-z]?-?\d*-?[a-z]?\d*$/i.test(bare) || bare === '') return spaced;
    return (keepZeros ? bare : bare.replace(/^0+(?=\d)/, '')).toUpperCase();
  });
}

const present = z.string().min(1);
export const buildingName = addressPart(/^(building|bldg\.?|block)|(号楼|栋|幢|座|楼|#)$/gi).pipe(present);
export const entranceName = addressPart(/^entrance|(单元|门)$/gi);
export const unitNumber = addressPart(/^(room|apt\.?|no\.|#)|(室|号|房)$/gi, true).pipe(present);

/** Equal for two spellings of one home (0101 and 101), and sorts 2 before 10. */
export function unitKey({ building, entrance, number }: UnitAddress): string {
  return [building, entrance, number].map(naturalKey).join('\t');
}

const isCode = (part: string): boolean => /^[A-Z]?-?\d*-?[A-Z]?\d*$/.test(part);

export function buildingLabel(building: string, entrance = ''): Phrase {
  return joinPhrases([
    isCode(building) ? phrase(`Building ${building}`, `${building}栋`) : building,
    entrance !== '' && (isCode(entrance) ? phrase(`Entrance ${entrance}`, `${entrance}单元`) : entrance),
  ]);
}

export function unitLabel({ building, entrance, number }: UnitAddress): Phrase {
  return joinPhrases([buildingLabel(building, entrance), number]);
}

const unitSchema = unitAddressSchema.extend({
  id,
  communityId: id,
  areaM2: z.number().nullable(),
  occupied: z.boolean(),
});
export type Unit = z.output<typeof unitSchema>;

export const unitInput = z.object({
  building: buildingName,
  entrance: entranceName.default(''),
  number: unitNumber,
  areaM2: orNone(typedNumber(z.number().positive().max(1_000_000))),
});

export const unitQuery = pageQuery.extend({
  building: optionalText(40).optional(),
  entrance: optionalText(40).optional(),
  search: optionalText(60).optional(),
});

export const buildingSchema = z.object({ building: z.string(), entrance: z.string(), units: z.number() });
export type Building = z.output<typeof buildingSchema>;

export const unitApi = {
  list: route({
    method: 'GET',
    path: '/units',
    summary: 'The community’s units, in address order',
    access: 'staff',
    query: unitQuery,
    reply: pageOf(unitSchema),
  }),
  create: route({
    method: 'POST',
    path: '/units',
    summary: 'Add a unit',
    access: 'units.manage',
    body: unitInput,
    reply: unitSchema,
  }),
  update: route({
    method: 'PUT',
    path: '/units/:id',
    summary: 'Correct a unit',
    access: 'units.manage',
    body: unitInput,
    reply: unitSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/units/:id',
    summary: 'Delete a unit that nothing refers to',
    access: 'units.manage',
    reply: done,
  }),
  buildings: route({
    method: 'GET',
    path: '/communities/:id/buildings',
    summary: 'Every building and entrance, for someone choosing a home',
    access: 'signedIn',
    reply: pageOf(buildingSchema),
  }),
  addresses: route({
    method: 'GET',
    path: '/communities/:id/units',
    summary: 'Unit addresses only, for someone choosing a home',
    access: 'signedIn',
    query: unitQuery,
    reply: pageOf(unitAddressSchema.extend({ id })),
  }),
};

export const unitProblems = {
  exists: problem(409, 'unit_exists', 'That unit already exists', '该房屋已存在'),
  inUse: problem(
    409,
    'unit_in_use',
    'This unit has members, doors or records, so it cannot be deleted',
    '该房屋已有成员、门禁或记录，无法删除',
  ),
  occupied: problem(
    409,
    'unit_occupied',
    'People live here, so its building and entrance cannot change',
    '该房屋已有人入住，不能更改楼栋和单元',
  ),
};
