import { isEmail, normalizeAddress } from '@smart-community/core/accounts/address';
import { headingKey } from '@smart-community/core/imports/cells';
import { personName, type LivesAs } from '@smart-community/core/people/memberships';
import { unitKey, type UnitAddress } from '@smart-community/core/people/units';
import { phrase } from '@smart-community/core/phrase';
import type { FileFormat } from '../imports/read-lines';
import type { SheetRow } from '../imports/row';
import { readUnitAddress, unitColumns } from '../imports/unit-cells';

type Key = keyof UnitAddress | 'name' | 'phone' | 'email' | 'livesAs' | 'lastDay';

export interface ResidentRow {
  unit: UnitAddress;
  name: string;
  phone: string | null;
  email: string | null;
  /** Null where the file does not say. */
  livesAs: LivesAs | null;
  lastDay: string | null;
}

const livesAsWords: Record<LivesAs, string[]> = {
  owner: ['owner', 'coowner', 'homeowner', 'landlord', '业主', '产权人', '房东', '业主本人', '共有人'],
  tenant: ['tenant', 'renter', 'lessee', '租户', '租客', '承租人', '房客'],
  family: [
    'family',
    'familymember',
    'relative',
    'spouse',
    'child',
    'parent',
    '家属',
    '家人',
    '家庭成员',
    '业主家属',
    '租户家属',
    '亲属',
    '配偶',
    '子女',
    '父母',
  ],
};
const livesAsByWord = new Map(
  Object.entries(livesAsWords).flatMap(([livesAs, words]) => words.map(word => [word, livesAs as LivesAs])),
);

function readLivesAs(row: SheetRow<Key>): LivesAs | null {
  if (row.isBlank('livesAs')) return null;
  return (
    livesAsByWord.get(headingKey(row.cells.livesAs)) ??
    row.refuse(phrase('Write owner, tenant or family', '请填写业主、租户或家属'), 'livesAs')
  );
}

function readAddress(row: SheetRow<Key>, key: 'phone' | 'email'): string | null {
  if (row.isBlank(key)) return null;
  const address = normalizeAddress(row.digits(key).slice(0, 255));
  // The phone column may hold either, as the sign-in screen's one field does.
  if (address && (key === 'phone' || isEmail(address))) return address;
  return row.refuse(
    key === 'phone'
      ? phrase('This is not one mobile number', '不是一个有效的手机号')
      : phrase('This is not an e-mail address', '不是有效的邮箱地址'),
    key,
  );
}

function readRow(row: SheetRow<Key>): ResidentRow {
  const unit = readUnitAddress(row);
  const name = row.parse('name', personName, row.cells.name.replace(/[\s\p{Cc}]+/gu, ' '));
  const addresses = [readAddress(row, 'email'), readAddress(row, 'phone')].filter(found => found !== null);
  if (addresses.length === 0) {
    row.refuse(
      phrase(
        'Give a mobile number or an e-mail. Someone who has neither is added under Members',
        '请填写手机号或邮箱。两者都没有的住户请在“成员”中添加',
      ),
    );
  }
  const [livesAs, lastDay] = [readLivesAs(row), row.date('lastDay')];
  if (livesAs === 'owner' && lastDay)
    row.refuse(phrase('An owner has no last day', '业主不应填写到期日'), 'lastDay');
  return {
    ...{ unit, name, lastDay },
    phone: addresses.find(address => !isEmail(address)) ?? null,
    email: addresses.find(isEmail) ?? null,
    livesAs: livesAs ?? (lastDay ? 'tenant' : null),
  };
}

export const residentSheet: FileFormat<Key, ResidentRow> = {
  columns: {
    ...unitColumns,
    name: {
      heading: phrase('Name', '姓名'),
      synonyms: ['住户姓名', '业主姓名', '客户姓名', '住户', 'Full name', 'Resident name', 'Resident'],
      required: true,
    },
    phone: {
      heading: phrase('Mobile', '手机号'),
      synonyms: [
        '手机号码',
        '手机',
        '移动电话',
        '联系电话',
        '联系方式',
        '电话',
        '电话号码',
        'Mobile number',
        'Mobile phone',
        'Phone',
        'Phone number',
        'Cell',
        'Tel',
        'Telephone',
      ],
    },
    email: {
      heading: phrase('E-mail', '邮箱'),
      synonyms: ['电子邮箱', '电子邮件', 'E-mail address', 'Mail'],
    },
    livesAs: {
      heading: phrase('Lives as', '身份'),
      synonyms: [
        '住户身份',
        '住户类型',
        '人员类型',
        '与业主关系',
        '类型',
        'As',
        'Role',
        'Tenure',
        'Type',
        'Relationship',
      ],
    },
    lastDay: {
      heading: phrase('Last day', '租期至'),
      synonyms: [
        '到期日',
        '到期日期',
        '到期时间',
        '租期结束',
        '租期截止',
        '截止日期',
        '有效期至',
        'Lease end',
        'Tenancy end',
        'End date',
        'Until',
      ],
    },
  },
  // An office's own list has a row for each empty home too.
  skips: ({ name, phone, email }) => name + phone + email === '',
  readRow,
  keyOf: ({ unit, phone, email }) => `${unitKey(unit)}\t${phone ?? email}`,
};
