import type { AlertType } from '@smart-community/core/care/alerts';
import type { ColumnDefinitionBuilder, CreateTableBuilder } from 'kysely';
import {
  addIndex,
  communityTable,
  mayReferTo,
  refersTo,
  required,
  type AnyDb,
  type CommunityRow,
} from '../platform/database/migrations';
import type { Flag } from '../platform/database/store';

/** Both null while the request waits. Declining or withdrawing deletes the row. */
export interface ConsentRow {
  consentBy: string | null;
  consentAt: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    guardianLinks: CommunityRow &
      ConsentRow & {
        guardianId: string;
        /** Null when the address asked was no member's. Such a request waits like any other. */
        wardId: string | null;
        silenceHours: number;
        /** The address that the guardian typed. It stands in for the ward's name until they accept. */
        askedAs: string | null;
      };
    careSubjects: CommunityRow &
      ConsentRow & {
        membershipId: string;
        userId: string;
        unitId: string;
        occupancyId: string;
        noMotionHours: number;
        silenceHours: number | null;
      };
    careDevices: { sensorId: string; subjectId: string; communityId: string };
    /** One silence being timed, for a link or for a subject. It exists only while consent does. */
    careWatches: CommunityRow & {
      type: Exclude<AlertType, 'sos'>;
      linkId: string | null;
      subjectId: string | null;
      personId: string;
      hours: number;
      /** The last sign of life known, or when the watch began. */
      since: number;
      /** The `since` of the last silence that raised an alert. */
      alertedSince: number;
      /** Nothing can be due before this, so activity itself need not touch the row. */
      dueAt: number;
    };
    careAlerts: CommunityRow & {
      type: AlertType;
      subjectId: string;
      /** Null for a button that is nobody's. */
      personId: string | null;
      name: string;
      hours: number | null;
      unitId: string | null;
      occupancyId: string | null;
      gatewayOffline: Flag;
      at: number;
      /** When it goes to staff, unless acknowledged first. */
      escalateAt: number | null;
      staffTold: Flag;
      ackBy: string | null;
      ackAt: number | null;
    };
    alertRecipients: {
      alertId: string;
      userId: string;
      communityId: string;
      /** Why they were told. They lose the alert when that ends. */
      via: 'household' | 'guardian' | 'staff';
      /** The alert's time and whether it is still open, here so that one index serves a person's list. */
      at: number;
      isOpen: Flag;
      /** When to consider an e-mail or SMS. Null once that is settled. */
      letterDueAt: number | null;
      letterTurns: number;
    };
  }
}

const endsWith = (table: string) => (column: ColumnDefinitionBuilder) =>
  mayReferTo(table)(column).onDelete('cascade');

function consentTable(db: AnyDb, name: string): CreateTableBuilder<string, string> {
  return communityTable(db, name)
    .addColumn('consentBy', 'text', mayReferTo('users'))
    .addColumn('consentAt', 'bigint');
}

export async function createCareTables(db: AnyDb): Promise<void> {
  await consentTable(db, 'guardianLinks')
    .addColumn('guardianId', 'text', refersTo('users'))
    .addColumn('wardId', 'text', mayReferTo('users'))
    .addColumn('silenceHours', 'integer', required)
    .addColumn('askedAs', 'text')
    .execute();
  await addIndex(db, 'guardianLinks', ['guardianId', 'communityId', 'wardId'], 'unique');
  await addIndex(db, 'guardianLinks', ['wardId', 'communityId']);

  await consentTable(db, 'careSubjects')
    .addColumn('membershipId', 'text', column => refersTo('memberships')(column).unique())
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('unitId', 'text', refersTo('units'))
    .addColumn('occupancyId', 'text', refersTo('occupancies'))
    .addColumn('noMotionHours', 'integer', required)
    .addColumn('silenceHours', 'integer')
    .execute();
  await addIndex(db, 'careSubjects', ['userId']);

  await db.schema
    .createTable('careDevices')
    .addColumn('sensorId', 'text', column => endsWith('sensors')(column).primaryKey())
    .addColumn('subjectId', 'text', column => endsWith('careSubjects')(column).notNull())
    .addColumn('communityId', 'text', refersTo('communities'))
    .execute();
  await addIndex(db, 'careDevices', ['subjectId']);

  await communityTable(db, 'careWatches')
    .addColumn('type', 'text', required)
    .addColumn('linkId', 'text', endsWith('guardianLinks'))
    .addColumn('subjectId', 'text', endsWith('careSubjects'))
    .addColumn('personId', 'text', refersTo('users'))
    .addColumn('hours', 'integer', required)
    .addColumn('since', 'bigint', required)
    .addColumn('alertedSince', 'bigint', required)
    .addColumn('dueAt', 'bigint', required)
    .execute();
  for (const column of ['dueAt', 'linkId', 'subjectId', 'personId'])
    await addIndex(db, 'careWatches', [column]);

  await communityTable(db, 'careAlerts')
    .addColumn('type', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('personId', 'text', mayReferTo('users'))
    .addColumn('name', 'text', required)
    .addColumn('hours', 'integer')
    .addColumn('unitId', 'text', endsWith('units'))
    .addColumn('occupancyId', 'text', mayReferTo('occupancies'))
    .addColumn('gatewayOffline', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('escalateAt', 'bigint')
    .addColumn('staffTold', 'integer', required)
    .addColumn('ackBy', 'text', mayReferTo('users'))
    .addColumn('ackAt', 'bigint')
    .execute();
  for (const columns of [['subjectId', 'at'], ['personId'], ['occupancyId'], ['escalateAt'], ['createdAt']])
    await addIndex(db, 'careAlerts', columns);

  await db.schema
    .createTable('alertRecipients')
    .addColumn('alertId', 'text', column => endsWith('careAlerts')(column).notNull())
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('communityId', 'text', refersTo('communities'))
    .addColumn('via', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('isOpen', 'integer', required)
    .addColumn('letterDueAt', 'bigint')
    .addColumn('letterTurns', 'integer', required)
    .addPrimaryKeyConstraint('alertRecipients_key', ['alertId', 'userId'])
    .execute();
  await addIndex(db, 'alertRecipients', ['userId', 'communityId', 'at', 'alertId']);
  await addIndex(db, 'alertRecipients', ['userId', 'communityId', 'isOpen', 'at', 'alertId']);
  await addIndex(db, 'alertRecipients', ['letterDueAt']);
}
