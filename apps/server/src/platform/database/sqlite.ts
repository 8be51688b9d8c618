import Database from 'better-sqlite3';
import { Checkpoints } from './checkpoints';
import { kyselyOver, readingFromEither, runCompiled, statementsOf, type Prepare } from './sqlite-statements';
import { runEffects, type Store, type StoreHost, type Tx } from './store';

interface QueuedWrite {
  work(tx: Tx): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Writes that arrive together share one commit, and so one disk sync. Each has its own savepoint. */
class GroupCommitter {
  private queue: QueuedWrite[] = [];
  private effects: (() => void)[] = [];
  private readonly tx: Tx;
  private readonly control: Record<'begin' | 'commit' | 'mark' | 'keep' | 'undo', Database.Statement>;
  draining: Promise<void> | null = null;

  constructor(
    private readonly connection: Database.Database,
    prepare: Prepare,
    private readonly checkpoints: Checkpoints | null,
    private readonly host: StoreHost,
  ) {
    const afterCommit = (effect: () => void): void => void this.effects.push(effect);
    this.tx = Object.assign(kyselyOver(prepare), { now: 0, runsAlone: true, afterCommit });
    this.control = {
      begin: connection.prepare('begin immediate'),
      commit: connection.prepare('commit'),
      mark: connection.prepare('savepoint work'),
      keep: connection.prepare('release work'),
      undo: connection.prepare('rollback to work'),
    };
  }

  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return new Promise<Result>((resolve, reject) => {
      this.queue.push({ work, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  private async drain(): Promise<void> {
    while (this.queue.length > 0) {
      await new Promise(setImmediate);
      await this.commitTogether(this.queue.splice(0));
      this.checkpoints?.takeSoon();
    }
    this.draining = null;
  }

  private async commitTogether(batch: QueuedWrite[]): Promise<void> {
    const replies: (() => void)[] = [];
    this.effects = [];
    try {
      this.control.begin.run();
      for (const write of batch) replies.push(await this.attempt(write));
      this.control.commit.run();
    } catch (error) {
      if (this.connection.inTransaction) this.connection.exec('rollback');
      for (const write of batch) write.reject(error);
      return;
    }
    runEffects(this.effects, this.host);
    for (const reply of replies) reply();
  }

  private async attempt(write: QueuedWrite): Promise<() => void> {
    const effectsBefore = this.effects.length;
    this.tx.now = this.host.now();
    this.control.mark.run();
    try {
      const result = await write.work(this.tx);
      this.control.keep.run();
      return () => write.resolve(result);
    } catch (error) {
      // A full disk rolls the whole transaction back, and the rest of the batch with it.
      if (!this.connection.inTransaction) throw error;
      this.control.undo.run();
      this.control.keep.run();
      this.effects.length = effectsBefore;
      return () => write.reject(error);
    }
  }
}

/** `file` may be `:memory:`. */
export function openSqlite(file: string, host: StoreHost): Store {
  const writer = new Database(file);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  // A second connection keeps reads from seeing, or waiting for, a commit in progress.
  const reader = writer.memory ? writer : new Database(file, { readonly: true });
  // The log only starts over once all of it is copied. When writes never pause, a commit copies the last of it.
  writer.pragma('wal_autocheckpoint = 8000');
  writer.pragma('temp_store = MEMORY');
  const onWriter = statementsOf(writer);
  const checkpoints = writer.memory ? null : new Checkpoints(file, host);
  const committer = new GroupCommitter(writer, onWriter, checkpoints, host);
  return {
    engine: 'sqlite',
    read: kyselyOver(readingFromEither(writer, reader)),
    schema: kyselyOver(onWriter),
    write: work => committer.write(work),
    writeOne: query => committer.write(tx => runCompiled(tx, query)),
    async close() {
      await committer.draining;
      await checkpoints?.close();
      reader.close();
      writer.close();
    },
  };
}
