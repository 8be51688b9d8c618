import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { plugIn } from '../../../../testing/controllers';
import { SimulatedElevator } from '../simulators/elevator';
import { openState } from '../state';
import { ModbusLinks } from './modbus';
import { Relays } from './relays';

const plenty = () => 8000;
const patiently = { timeout: 30_000 };

async function wire() {
  const board = new SimulatedElevator([1, 2, 3]);
  const relay = { elevatorId: 'east', address: await plugIn(board), unitId: 1, coil: 2 };
  const state = openState(null);
  const onStuck = vi.fn(async () => {});
  function startRelays() {
    const relays = new Relays(state, new ModbusLinks(), onStuck);
    onTestFinished(() => relays.stop());
    relays.recover();
    return relays;
  }
  const notes = () => state.prepare('select name from facts').all().length;
  return { board, relay, onStuck, notes, startRelays, relays: startRelays() };
}

test.each(['board', 'gateway'] as const)(
  'a pulse timed by the %s presses one button once, and ends',
  async timedBy => {
    const { board, relay, relays, notes } = await wire();
    expect(await relays.press(relay, timedBy, plenty)).toBe('sent');
    await expect.poll(notes, patiently).toBe(0);
    expect([board.presses, board.relaysOn.size]).toEqual([['2 down'], 0]);
  },
);

test('the timed pulse is function 05 at 0x0200 plus the coil, for five tenths of a second', async () => {
  const frames: string[] = [];
  const echo = createServer(socket =>
    socket
      .on('error', () => {})
      .on('data', frame => {
        frames.push(frame.subarray(6).toString('hex'));
        socket.write(frame);
      }),
  );
  await once(echo.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void echo.close());
  const { relay, relays } = await wire();
  await relays.press(
    { ...relay, address: `tcp://127.0.0.1:${(echo.address() as AddressInfo).port}` },
    'board',
    plenty,
  );
  expect(frames[0]).toBe('010502020005');
});

test('nothing is pressed past the deadline, and a refusal or a missing relay is told apart from silence', async () => {
  const { board, relay, relays, notes } = await wire();
  expect(await relays.press(relay, 'gateway', () => 0)).toBe('no_response');
  expect(await relays.press({ ...relay, coil: 40 }, 'gateway', plenty)).toBe('refused');
  board.fault = 'refuses';
  expect(await relays.press(relay, 'board', plenty)).toBe('refused');
  await expect.poll(notes, patiently).toBe(0);
  expect(board.presses).toEqual([]);
});

test('a relay whose reply was lost is not pressed again, and is switched off all the same', async () => {
  const { board, relay, relays } = await wire();
  board.fault = 'mute';
  expect(await relays.press(relay, 'gateway', plenty)).toBe('no_response');
  await expect.poll(() => board.relaysOn.size, patiently).toBe(0);
  expect(board.presses).toHaveLength(1);
  board.fault = null;
});

test('a relay left on by an outage raises one alarm, and is released after the gateway restarts', async () => {
  const { board, relay, relays, onStuck, notes, startRelays } = await wire();
  await relays.press(relay, 'gateway', plenty);
  board.fault = 'dead';
  await expect.poll(() => onStuck.mock.calls.length, patiently).toBe(1);
  await relays.stop();
  expect([board.relaysOn.size, notes(), onStuck.mock.calls.length]).toEqual([1, 1, 1]);
  board.fault = null;
  startRelays();
  await expect.poll(notes, patiently).toBe(0);
  expect([board.relaysOn.size, board.presses.length]).toEqual([0, 1]);
}, 60_000);

test('presses that overlap, and a stop in mid-pulse, leave every relay off', async () => {
  const { board, relay, relays, notes } = await wire();
  const results = await Promise.all(
    [0, 1, 1, 2, 3, 0].map(coil => relays.press({ ...relay, coil }, 'gateway', plenty)),
  );
  await relays.stop();
  expect(new Set(results)).toEqual(new Set(['sent']));
  expect([board.presses.length, board.relaysOn.size, notes()]).toEqual([6, 0, 0]);
});
