import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import { statementsBehind } from './sqlite-statements';
import type { Db } from './store';

class Placeholder {
  constructor(readonly name: string) {}
}

/** The SQL of every prepared query, with the name under which a PostgreSQL connection keeps its plan. */
export const statementNames = new Map<string, string>();

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(String(name)) });

/**
 * Builds a query's SQL once per engine instead of once per call, for the paths that every request
 * takes. `build` may only pass its parameters along as values; it must not inspect them.
 */
export function prepared<Params extends object, Selected>(
  build: (db: Db, params: Params) => Compilable<Selected>,
): (db: Db, params: Params) => Promise<QueryResult<Selected>> {
  const byEngine = new WeakMap<object, CompiledQuery<Selected>>();
  return async (db, params) => {
    const executor = db.getExecutor();
    let compiled = byEngine.get(executor.adapter);
    if (!compiled) {
      byEngine.set(executor.adapter, (compiled = build(db, placeholders as Params).compile()));
      if (!statementNames.has(compiled.sql)) statementNames.set(compiled.sql, `s${statementNames.size}`);
    }
    const parameters = compiled.parameters.map(value =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    const statement = statementsBehind.get(db)?.(compiled.sql);
    if (!statement) return executor.executeQuery({ ...compiled, parameters });
    return statement.reader
      ? { rows: statement.all(parameters) as Selected[] }
      : { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  };
}

/** `prepared`, for a query that also takes a short list that is never empty. It is built once for each length. */
export function preparedWithList<Params extends object, Selected>(
  build: (db: Db, params: Params, list: string[]) => Compilable<Selected>,
): (db: Db, params: Params, list: string[]) => Promise<QueryResult<Selected>> {
  const byLength: ReturnType<typeof prepared<Params & string[], Selected>>[] = [];
  return (db, params, list) => {
    const { length } = list;
    byLength[length] ??= prepared((db, both) =>
      build(
        db,
        both,
        Array.from({ length }, (_, index) => both[index]!),
      ),
    );
    return byLength[length](db, Object.assign([...list], params));
  };
}
