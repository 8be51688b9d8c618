import { z } from 'zod';
import { because, optionalText, refuse, typedNumber } from '../api/fields';
import { route } from '../api/route';
import { naturalKey } from '../natural-key';
import { phrase } from '../phrase';
import { buildingName, entranceName, type UnitAddress } from './units';

export const MAX_GENERATED = 20_000;
const MAX_IN_RANGE = 200;

/** "2-4" as 2, 3 and 4, and "A-C" as A, B and C. Null for a range that is backwards or too long. */
function spelledOut(part: string): string[] | null {
  const [, from, to] =
    /^(\d+)(?:号楼|栋|幢|单元|层|楼)?-(\d+)(?:号楼|栋|幢|单元|层|楼)?$/.exec(part) ??
    /^([A-Z])-([A-Z])$/.exec(part.toUpperCase()) ??
    [];
  if (!from || !to) return [part];
  const isLetters = /[A-Z]/.test(from);
  const [first, last] = [from, to].map(end => (isLetters ? end.charCodeAt(0) : Number(end))) as [
    number,
    number,
  ];
  if (last < first || last - first >= MAX_IN_RANGE) return null;
  return Array.from({ length: last - first + 1 }, (_, step) =>
    isLetters ? String.fromCharCode(first + step) : String(first + step),
  );
}

const notAList = phrase('Write a list such as 1-3, 5', '请按 1-3, 5 的格式填写');

/** A list such as "1-3, 5", each of whose items `name` must accept. */
function listOf(name: z.ZodType<string, string>): z.ZodType<string[], string> {
  return optionalText(200).transform((typed, context) => {
    const parts = typed
      .normalize('NFKC')
      .replace(/\s*[-–—~至到]\s*(?=[\dA-Za-z])/g, '-')
      .replace(/(\d)\s+(?=\d)/g, '$1,')
      .split(/[,;、]/)
      .map(part => part.trim())
      .filter(Boolean);
    const items = parts.flatMap(part => spelledOut(part) ?? [null]).map(item => name.safeParse(item).data);
    if (items.includes(undefined)) return refuse(context, notAList);
    return [...new Map(items.map(item => [naturalKey(item!), item!])).values()];
  });
}

const needed = z.array(z.string()).refine(list => list.length > 0, because(notAList.en, notAList.zh));
const floorName = z
  .string()
  .regex(/^\d{1,3}$/)
  .transform(floor => String(Number(floor)));

export const layoutInput = z
  .object({
    buildings: listOf(buildingName).pipe(needed),
    entrances: listOf(entranceName).prefault(''),
    floors: listOf(floorName).pipe(needed),
    roomsPerFloor: typedNumber(z.int().min(1).max(99)),
  })
  .transform((layout, context) => {
    const { buildings, entrances, floors, roomsPerFloor } = layout;
    const count = buildings.length * (entrances.length || 1) * floors.length * roomsPerFloor;
    if (count <= MAX_GENERATED) return layout;
    const words = phrase(
      `That makes ${count} units. Add at most ${MAX_GENERATED} at a time`,
      `共 ${count} 套，每次最多生成 ${MAX_GENERATED} 套`,
    );
    return refuse(context, words, ['buildings']);
  });
export type Layout = z.output<typeof layoutInput>;

/** Room 2 of floor 12 is 1202. */
export function addressesIn({ buildings, entrances, floors, roomsPerFloor }: Layout): UnitAddress[] {
  const rooms = Array.from({ length: roomsPerFloor }, (_, index) => String(index + 1).padStart(2, '0'));
  const numbers = floors.flatMap(floor => rooms.map(room => floor + room));
  return buildings.flatMap(building =>
    (entrances.length > 0 ? entrances : ['']).flatMap(entrance =>
      numbers.map(number => ({ building, entrance, number })),
    ),
  );
}

export const layoutApi = {
  generate: route({
    method: 'POST',
    path: '/units/generate',
    summary: 'Add a unit for every room of these buildings, entrances and floors. Those that exist are kept',
    access: 'units.manage',
    body: layoutInput,
    reply: z.object({ created: z.number(), unchanged: z.number() }),
  }),
};
