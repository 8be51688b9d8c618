import type { Tx } from './database/store';

/** Each feature adds the moments that it offers to this interface, as `name: payload`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface HookPayloads {}

type Listener<Payload> = (tx: Tx, payload: Payload) => Promise<unknown> | void;

/** Lets one feature take part in another's write, so that a move-out ends everything or nothing. */
export class Hooks {
  private readonly listeners = new Map<string, Listener<never>[]>();

  on<Name extends keyof HookPayloads>(name: Name, listener: Listener<HookPayloads[Name]>): void {
    this.listeners.set(name, [...(this.listeners.get(name) ?? []), listener]);
  }

  async run<Name extends keyof HookPayloads>(name: Name, tx: Tx, payload: HookPayloads[Name]): Promise<void> {
    for (const listener of this.listeners.get(name) ?? []) await listener(tx, payload as never);
  }
}
