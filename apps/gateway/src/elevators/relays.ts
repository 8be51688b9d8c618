import type { RelayBoard } from '@smart-community/core/elevators/registry';
import { SECOND } from '@smart-community/core/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { State } from '../state';
import { refusalCode, type Endpoint, type ModbusLinks } from './modbus';

const PULSE = 500;
const RETRY_PAUSE = SECOND;
const TRIES_BEFORE_ALARM = 3;
/** Waveshare's "flash on": function 05 at this address plus the coil, with the time in tenths of a second. */
const TIMED_PULSE = 0x0200;
const ILLEGAL_ADDRESS = 2;
const NOTE = 'elevator-relay ';

export interface Relay extends Endpoint {
  elevatorId: string;
  /** Counted from 0, as on the wire. */
  coil: number;
}

export type PressResult = 'sent' | 'refused' | 'no_response';

/**
 * Pulses relays and sees that none stays on. A relay is noted on disk before it is switched on, and the
 * note goes only once it reads back as off, so neither a lost reply nor a restart can forget one.
 */
export class Relays {
  private readonly releasing = new Map<string, Promise<void>>();
  /** By note, when its latest pulse ends. */
  private readonly pulseEnds = new Map<string, number>();
  private readonly stopping = new AbortController();

  constructor(
    private readonly state: State,
    private readonly links: ModbusLinks,
    /** Resolves once someone has been told. */
    private readonly onStuck: (relay: Relay) => Promise<unknown>,
  ) {}

  /** Releases whatever an earlier run may have left on. */
  recover(): void {
    const notes = this.state.prepare('select name, value from facts where name like ?').all(`${NOTE}%`) as {
      name: string;
      value: string;
    }[];
    for (const { name, value } of notes) this.release(name, JSON.parse(value) as Relay);
  }

  /** Nothing is switched on once `timeLeft` has run out, and nothing is ever tried twice. */
  async press(relay: Relay, timedBy: RelayBoard['timedBy'], timeLeft: () => number): Promise<PressResult> {
    const note = `${NOTE}${relay.address} ${relay.unitId} ${relay.coil}`;
    const isWanted = (): boolean => timeLeft() > 0;
    try {
      const isSent = await this.links.talk(
        relay,
        async client => {
          this.state.prepare('insert or replace into facts values (?, ?)').run(note, JSON.stringify(relay));
          this.pulseEnds.set(note, performance.now() + PULSE);
          this.release(note, relay);
          if (!isWanted()) return false;
          const timed = TIMED_PULSE + relay.coil;
          await (timedBy === 'board'
            ? client.customFunction(5, [timed >> 8, timed & 0xff, 0, PULSE / 100])
            : client.writeCoil(relay.coil, true));
          return true;
        },
        isWanted,
      );
      return isSent ? 'sent' : 'no_response';
    } catch (error) {
      return refusalCode(error) ? 'refused' : 'no_response';
    }
  }

  /** Gives every relay one last try. One that fails keeps its note for the next start. */
  async stop(): Promise<void> {
    this.stopping.abort();
    while (this.releasing.size > 0) await Promise.all(this.releasing.values());
  }

  private release(note: string, relay: Relay): void {
    if (!this.releasing.has(note)) this.releasing.set(note, this.keepReleasing(note, relay));
  }

  private async keepReleasing(note: string, relay: Relay): Promise<void> {
    const { signal } = this.stopping;
    let isReported = false;
    for (let failures = 0; ;) {
      await sleep(failures > 0 ? RETRY_PAUSE : Math.max(0, this.pulseLeft(note)), null, { signal }).catch(
        () => {},
      );
      const isLastTry = signal.aborted;
      const isOff = await this.switchOff(note, relay, isLastTry).catch(() => false);
      if (isOff) return;
      if (isLastTry) return void this.releasing.delete(note);
      if (isOff === false) failures += 1;
      if (failures >= TRIES_BEFORE_ALARM && !isReported) {
        isReported = true;
        this.onStuck(relay).catch(() => (isReported = false));
      }
    }
  }

  private pulseLeft(note: string): number {
    return (this.pulseEnds.get(note) ?? 0) - performance.now();
  }

  /** Null where a newer press has made the pulse longer. The note goes within the board's turn, before any next press. */
  private switchOff(note: string, relay: Relay, atOnce: boolean): Promise<boolean | null> {
    return this.links.talk(
      relay,
      async client => {
        try {
          await client.writeCoil(relay.coil, false);
          if ((await client.readCoils(relay.coil, 1)).data[0]) return false;
        } catch (error) {
          // A relay that does not exist is not on.
          if (refusalCode(error) !== ILLEGAL_ADDRESS) throw error;
        }
        this.state.prepare('delete from facts where name = ?').run(note);
        this.pulseEnds.delete(note);
        this.releasing.delete(note);
        return true;
      },
      () => atOnce || this.pulseLeft(note) <= 0,
    );
  }
}
