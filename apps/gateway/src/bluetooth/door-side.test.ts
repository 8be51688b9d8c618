import { encodeProof, kinds } from '@smart-community/core/bluetooth/messages';
import { toPackets } from '@smart-community/core/bluetooth/packets';
import { askDoor } from '@smart-community/core/bluetooth/phone-side';
import fc from 'fast-check';
import { randomUUID, verify } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { calm, stormy, type Weather } from '../../../../testing/air';
import { Conversation } from './door-side';
import { signingKeyOf } from './signing-key';

const [phoneKey, doorKey] = [signingKeyOf('a phone'), signingKeyOf('a gateway')];
const [doorId, keyId] = [randomUUID(), 'A'.repeat(16)];
const signedBy = ({ publicKey: x }, { signed, signature }) =>
  verify(null, signed, { key: { kty: 'OKP', crv: 'Ed25519', x }, format: 'jwk' }, signature);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function door(send: (packet: Uint8Array) => void, sign = doorKey.sign) {
  const pulses: number[] = [];
  const admit = async (proof, timeLeft) => {
    if (!signedBy(phoneKey, proof)) return 'no_right' as const;
    if (timeLeft() <= 0) return 'no_response' as const;
    pulses.push(Date.now());
    return 'opened' as const;
  };
  return {
    pulses,
    conversation: new Conversation({ doorId, clock: { elapsed: Date.now }, sign, admit }, send),
  };
}

async function tap(weather: Weather, { tappedDoor = doorId, doorSign = doorKey.sign } = {}) {
  const sent: Buffer[] = [];
  let toPhone;
  const carry = (packet, toward, arrive) => {
    sent.push(packet);
    for (const copy of weather(Buffer.from(packet), toward))
      setTimeout(() => arrive(copy.packet), copy.delay);
  };
  const { pulses, conversation } = door(packet => carry(packet, 'phone', toPhone), doorSign);
  const deadline = Date.now() + 8000;
  const reason = askDoor(
    {
      send: async packet => carry(packet, 'door', arrived => conversation.receive(arrived)),
      listen: listener => (toPhone = listener),
    },
    {
      ...{ doorId: tappedDoor, keyId, requestId: randomUUID(), sign: phoneKey.sign },
      isFromDoor: result => signedBy(doorKey, result),
      timeLeft: () => deadline - Date.now(),
    },
  );
  await vi.advanceTimersByTimeAsync(60_000);
  return { reason: await reason, pulses, sent, deadline };
}

const seeded = { seed: 3, numRuns: 100 };

test('a clean link takes twelve packets of at most twenty bytes', async () => {
  const { reason, sent } = await tap(calm);
  expect(reason).toBe('opened');
  expect(sent).toHaveLength(12);
  expect(Math.max(...sent.map(({ length }) => length))).toBe(20);
});

test('a link that drops, delays and repeats packets still opens the door, once', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), async seed => {
      const { reason, pulses } = await tap(stormy(seed, 0.3));
      expect([reason, pulses.length]).toEqual(['opened', 1]);
    }),
    seeded,
  ));

test('however packets are held back or damaged, no pulse is late or second, and no success is false', () => {
  const fate = fc.record({
    delay: fc.oneof(fc.nat(50), fc.nat(12_000)),
    flip: fc.option(fc.nat(19), { freq: 2 }),
    keep: fc.oneof(fc.constant(20), fc.nat(20)),
  });
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.option(fate, { freq: 2 }), { minLength: 20, maxLength: 60 }),
      async fates => {
        let count = 0;
        const { reason, pulses, deadline } = await tap(packet => {
          const { delay = 0, flip = null, keep = 20 } = fates[count++ % fates.length] ?? {};
          return [
            {
              delay,
              packet: Buffer.from(packet.map((byte, at) => (at === flip ? byte ^ 1 : byte))).subarray(
                0,
                keep,
              ),
            },
          ];
        });
        expect(pulses.length).toBeLessThanOrEqual(1);
        expect(pulses.filter(at => at >= deadline)).toEqual([]);
        if (reason === 'opened') expect(pulses).toHaveLength(1);
      },
    ),
    seeded,
  );
});

test('a proof that arrives after the tap has timed out opens nothing', async () => {
  const { reason, pulses } = await tap((packet, toward) => [
    { packet, delay: toward === 'door' && packet.length > 2 ? 8000 : 0 },
  ]);
  expect([reason, pulses]).toEqual([null, []]);
});

test('a recorded exchange opens nothing when played again', async () => {
  const { sent } = await tap(calm);
  const answers = [];
  const { pulses, conversation } = door(packet => answers.push(packet));
  for (const packet of sent) await conversation.receive(packet);
  expect(pulses).toEqual([]);
  expect(Buffer.from(answers[1]).toString()).toContain('no_right');
});

test('a proof made for another door opens nothing', async () => {
  expect(await tap(calm, { tappedDoor: randomUUID() })).toMatchObject({ reason: null, pulses: [] });
});

test('a result that the door’s gateway did not sign is not believed', async () => {
  expect((await tap(calm, { doorSign: signingKeyOf('another gateway').sign })).reason).toBeNull();
});

test('a phone cannot give itself more than eight seconds', async () => {
  let challenge;
  const { pulses, conversation } = door(packet => (challenge ??= packet.slice(1)));
  await conversation.receive(Uint8Array.of(0x10, 1));
  const proof = encodeProof(
    { doorId, challenge },
    { keyId, requestId: randomUUID(), timeLeft: 60_000 },
    phoneKey.sign,
  );
  vi.advanceTimersByTime(8000);
  for (const packet of toPackets(kinds.proof, proof)) await conversation.receive(packet);
  expect(pulses).toEqual([]);
});

test('noise opens nothing and throws nothing', () => {
  const header = fc.oneof(fc.constantFrom(0x10, 0x30, 0x31, 0x32, 0x33, 0x34), fc.nat(255));
  const body = fc.oneof(
    ...[0, 1, 16, 19, 300].map(size => fc.uint8Array({ minLength: size, maxLength: size })),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(header, body), { size: 'large' }), async packets => {
      const { pulses, conversation } = door(() => {});
      await conversation.receive(new Uint8Array());
      await conversation.receive(Uint8Array.of(0x10, 1));
      for (const [first, rest] of packets) await conversation.receive(Uint8Array.of(first, ...rest));
      expect(pulses).toEqual([]);
    }),
    seeded,
  );
});
