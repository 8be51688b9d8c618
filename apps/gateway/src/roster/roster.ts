import type { RosterChanges, RosterPass, RosterPerson } from '@smart-community/core/doors/roster';
import type { GatewayDoor } from '@smart-community/core/gateways/protocol';
import type { Statement } from 'better-sqlite3';
import type { State } from '../state';

/** Who may enter, kept on disk and looked up by index, so that its size costs no memory. */
export class Roster {
  private readonly statements = new Map<string, Statement>();

  constructor(private readonly state: State) {}

  apply({ people, passes, copy }: RosterChanges): void {
    const copyId = copy?.id ?? '';
    this.state.transaction(() => {
      for (const person of people) this.putPerson(person, copyId);
      for (const pass of passes) {
        // A first use seen here may not have reached the server yet.
        const uses = [pass.firstUsedAt, this.pass('id', pass.id)?.firstUsedAt].flatMap(at => at ?? []);
        const merged = { ...pass, firstUsedAt: uses.length > 0 ? Math.min(...uses) : null };
        this.run(
          'insert or replace into passes values (?, ?, ?, ?, ?, ?)',
          pass.id,
          pass.codeHash,
          pass.pinHash,
          pass.validTo,
          JSON.stringify(merged),
          copyId,
        );
      }
      if (!copy?.isLast) return;
      for (const table of ['people', 'passes']) this.run(`delete from ${table} where copyId != ?`, copyId);
      this.run('delete from keys where userId not in (select userId from people)');
    })();
  }

  door(id: string): GatewayDoor | undefined {
    return this.read('select door from doors where id = ?', id);
  }

  person(userId: string): RosterPerson | undefined {
    return this.read('select person from people where userId = ?', userId);
  }

  keyHolder(keyId: string): RosterPerson | undefined {
    return this.read('select person from people join keys using (userId) where keyId = ?', keyId);
  }

  pass(by: 'id' | 'codeHash' | 'pinHash', value: string): RosterPass | undefined {
    return this.read(`select pass from passes where ${by} = ?`, value);
  }

  notePassUse(id: string, at: number): void {
    this.run(
      `update passes set pass = json_set(pass, '$.firstUsedAt', ?) where id = ? and pass ->> 'firstUsedAt' is null`,
      at,
      id,
    );
  }

  forgetPassesEndedBefore(time: number): void {
    this.run('delete from passes where validTo < ?', time);
  }

  fact(name: string): number | undefined {
    return this.read('select value from facts where name = ?', name);
  }

  noteFacts(facts: Record<string, number>): void {
    this.state.transaction(() => {
      for (const [name, value] of Object.entries(facts))
        this.run('insert or replace into facts values (?, ?)', name, String(value));
    })();
  }

  private putPerson(person: RosterPerson, copyId: string): void {
    const { userId, keys, memberships } = person;
    this.run('delete from keys where userId = ?', userId);
    if (memberships.length === 0) return this.run('delete from people where userId = ?', userId);
    this.run('insert or replace into people values (?, ?, ?)', userId, JSON.stringify(person), copyId);
    for (const { keyId } of keys) this.run('insert or replace into keys values (?, ?)', keyId, userId);
  }

  private statement(sql: string): Statement {
    return this.statements.get(sql) ?? this.statements.set(sql, this.state.prepare(sql)).get(sql)!;
  }

  private run(sql: string, ...values: unknown[]): void {
    this.statement(sql).run(values);
  }

  private read<Value>(sql: string, key: string): Value | undefined {
    const stored = this.statement(sql).pluck().get(key) as string | undefined;
    return stored === undefined ? undefined : (JSON.parse(stored) as Value);
  }
}
