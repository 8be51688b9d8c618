import type { RadioReport } from '@smart-community/core/bluetooth/api';
import { HEARTBEAT_INTERVAL, type GatewayDoor } from '@smart-community/core/gateways/protocol';
import type { Extension } from '../extensions';
import { isSignedBy } from '../signatures';
import { Conversation, type DoorSide } from './door-side';
import { Peripheral, type Offer } from './peripheral';
import { signingKeyOf } from './signing-key';

/** Opens the one door that has this gateway's radio, for phones that prove their key. */
export const bluetooth: Extension = gateway => {
  const { uplink, log } = gateway;
  const { identity, state, clock } = gateway.options;
  // Such as hci0. Without it, no Bluetooth library is loaded.
  const bluetoothAdapter = process.env.GATEWAY_BLUETOOTH;
  const { publicKey, sign } = signingKeyOf(identity.key);
  const unfinished = new Set<Promise<void>>();
  let peripheral: Peripheral | undefined;
  let retries: NodeJS.Timeout | undefined;
  let reported: RadioReport['state'] | undefined;
  let isStopping = false;

  function track(work: () => Promise<unknown>, failure: string): void {
    if (isStopping) return;
    const tracked = work()
      .catch((err: unknown) => log.error({ err }, failure))
      .then(() => void unfinished.delete(tracked));
    unfinished.add(tracked);
  }

  function currentOffer(): Offer | null {
    const stored = state
      .prepare<[], string>(`select door from doors where door ->> 'bleId' is not null`)
      .pluck()
      .get();
    if (!stored) return null;
    const { id: doorId, bleId } = JSON.parse(stored) as GatewayDoor;
    const door: DoorSide = {
      ...{ doorId, clock, sign },
      admit: ({ keyId, requestId, signed, signature }, timeLeft) =>
        gateway.entrance.admitByKey({
          ...{ doorId, keyId, requestId, timeLeft },
          verify: x => isSignedBy(x, { signed, signature }),
        }),
    };
    return {
      bleId: bleId!,
      converse(send) {
        const conversation = new Conversation(door, send);
        return packet => track(() => conversation.receive(packet), 'A Bluetooth request failed');
      },
    };
  }

  async function report(): Promise<void> {
    const radio = !bluetoothAdapter ? 'absent' : peripheral?.isReady ? 'ready' : 'faulty';
    if (radio === reported || !uplink.isConnected) return;
    await uplink.request('radio:report', { publicKey, state: radio });
    reported = radio;
  }

  const advertise = (): void =>
    track(async () => peripheral?.offer(currentOffer()), 'Bluetooth could not be set up');

  uplink.onConnect(() => (reported = undefined));
  uplink.on('doors:change', advertise);

  return {
    start() {
      if (!bluetoothAdapter) return;
      track(async () => {
        // A failed report is sent again with the next heartbeat.
        peripheral = await Peripheral.open(bluetoothAdapter, log, () => void report().catch(() => {}));
        advertise();
      }, 'Bluetooth could not start. Doors still open by every other way');
      retries = setInterval(advertise, HEARTBEAT_INTERVAL);
    },
    onHeartbeat: report,
    async stop() {
      isStopping = true;
      clearInterval(retries);
      await Promise.all(unfinished);
      await peripheral?.close();
    },
  };
};
