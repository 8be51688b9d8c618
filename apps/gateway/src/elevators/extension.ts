import { hallButtons } from '@smart-community/core/elevators/floors';
import type { CallReport, ElevatorCommand } from '@smart-community/core/elevators/protocol';
import { MINUTE } from '@smart-community/core/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Extension } from '../extensions';
import { ModbusLinks } from './modbus';
import { Relays } from './relays';
import { Simulations, type Wiring } from './simulations';

const WATCH_PAUSE = 400;
/** After this long the phone is left with "call sent". */
const LONGEST_WATCH = 3 * MINUTE;

export const elevators: Extension = ({ uplink, log, options: { state, clock, simulatedDoors } }) => {
  const links = new ModbusLinks();
  const simulations = new Simulations();
  const relays = new Relays(state, links, ({ elevatorId, coil, address }) => {
    log.error({ address, relay: coil + 1 }, 'An elevator relay will not confirm that it is off');
    return uplink.request('elevators:stuck', { elevatorId, relay: coil + 1 });
  });
  const unfinished = new Set<Promise<unknown>>();
  /** By elevator. All who wait for one car share a reading, so that watching never crowds out a press. */
  const readings = new Map<string, Promise<number | null>>();
  let isStopping = false;

  function carFloorOf(elevatorId: string, wiring: Wiring): Promise<number | null> {
    const { positionRegister } = wiring;
    if (positionRegister === null) return Promise.resolve(null);
    const reading =
      readings.get(elevatorId) ??
      links
        .talk(wiring, async client =>
          (await client.readHoldingRegisters(positionRegister, 1)).buffer.readInt16BE(),
        )
        .catch(() => null)
        .finally(() => readings.delete(elevatorId));
    readings.set(elevatorId, reading);
    return reading;
  }

  async function carryOut(command: ElevatorCommand, timeLeft: () => number): Promise<void> {
    const { callId, elevatorId, floors, floor, direction } = command;
    const report = (status: CallReport['status'], carFloor: number | null = null): Promise<null> =>
      uplink.request('elevators:report', { callId, status, carFloor });
    // The stand-in's fault that silences simulated doors silences simulated elevators too.
    if (!command.board && simulatedDoors.silent) return;
    const wiring = command.board ?? (await simulations.wiringOf(command));
    const button = hallButtons(floors).findIndex(
      each => each.floor === floor && each.direction === direction,
    );
    if (button < 0) return void (await report('refused'));
    const relay = {
      elevatorId,
      address: wiring.address,
      unitId: wiring.unitId,
      coil: wiring.firstRelay - 1 + button,
    };
    const result = await relays.press(relay, wiring.timedBy, timeLeft);
    if (result !== 'sent') return void (await report(result));

    const giveUpAt = clock.elapsed() + LONGEST_WATCH;
    for (let told: number | null = null; ; await sleep(WATCH_PAUSE)) {
      const carFloor = isStopping || clock.elapsed() > giveUpAt ? null : await carFloorOf(elevatorId, wiring);
      if (carFloor === null) return void (await report('sent'));
      if (carFloor === floor) return void (await report('arrived', carFloor));
      if (carFloor !== told) await report('coming', (told = carFloor));
    }
  }

  async function takeCalls(): Promise<void> {
    const asked = { wall: clock.now(), elapsed: clock.elapsed() };
    // The wall clock can be set back, and the other stands still while a machine sleeps.
    const age = (): number => Math.max(clock.now() - asked.wall, clock.elapsed() - asked.elapsed);
    const commands = await uplink.request('elevators:take', null);
    for (const command of isStopping ? [] : commands)
      track(carryOut(command, () => (isStopping ? 0 : command.timeLeft - age())));
  }

  function track(work: Promise<void>): void {
    const tracked = work
      .catch((err: unknown) => log.warn({ err }, 'An elevator call could not be seen through'))
      .finally(() => unfinished.delete(tracked));
    unfinished.add(tracked);
  }

  uplink.on('elevators:waiting', () => void (isStopping || track(takeCalls())));
  return {
    start: () => relays.recover(),
    async stop() {
      isStopping = true;
      while (unfinished.size > 0) await Promise.all(unfinished);
      await relays.stop();
      await simulations.stop();
    },
  };
};
