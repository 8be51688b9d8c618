import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import { runCompiled } from './sqlite-statements';
import type { Db, Store } from './store';

class Placeholder {
  constructor(readonly name: string) {}
}

/** The SQL of every prepared query, with the name under which a PostgreSQL connection keeps its plan. */
export const statementNames = new Map<string, string>();

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(String(name)) });

type Build<Params, Selected> = (db: Db, params: Params) => Compilable<Selected>;

function binder<Params extends object, Selected>(
  build: Build<Params, Selected>,
): (db: Db, params: Params) => CompiledQuery<Selected> {
  const byEngine = new WeakMap<object, CompiledQuery<Selected>>();
  return (db, params) => {
    const { adapter } = db.getExecutor();
    let compiled = byEngine.get(adapter);
    if (!compiled) {
      byEngine.set(adapter, (compiled = build(db, placeholders as Params).compile()));
      if (!statementNames.has(compiled.sql)) statementNames.set(compiled.sql, `s${statementNames.size}`);
    }
    const { sql, query, queryId } = compiled;
    const parameters = compiled.parameters.map(value =>
      value instanceof Placeholder ? params[value.name as keyof Params] : value,
    );
    return { sql, query, queryId, parameters };
  };
}

/**
 * Builds a query's SQL once per engine instead of once per call, for the paths that every request
 * takes. `build` may only pass its parameters along as values; it must not inspect them.
 */
export function prepared<Params extends object, Selected>(
  build: Build<Params, Selected>,
): (db: Db, params: Params) => Promise<QueryResult<Selected>> {
  const bind = binder(build);
  return (db, params) => runCompiled(db, bind(db, params));
}

/** `prepared`, for a write that is one statement and belongs to no larger one. Resolves once it is on disk. */
export function preparedWrite<Params extends object, Returned>(
  build: Build<Params, Returned>,
): (store: Store, params: Params) => Promise<QueryResult<Returned>> {
  const bind = binder(build);
  return (store, params) => store.writeOne(bind(store.read, params));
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
