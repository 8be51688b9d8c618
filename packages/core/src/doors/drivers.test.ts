import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDeviceAddress, writeDeviceAddress } from './device-address';
import { brands } from './drivers';

const schemes = { http: 80, https: 443 };
const tidy = typed => {
  const address = readDeviceAddress(typed, schemes);
  return address && writeDeviceAddress(address);
};

test.each([
  ['192.168.1.64', 'http://192.168.1.64:80'],
  [' HTTPS://Gate.local/ ', 'https://gate.local:443'],
  ['１９２。１６８。１。６４：８０８０', 'http://192.168.1.64:8080'],
])('%s is read as %s', (typed, address) => expect(tidy(typed)).toBe(address));

test.each([
  '',
  '192.168.1',
  '192.168.1.256',
  '192.168.01.1',
  '3232235777',
  '0x7f.1',
  '169.254.0.9',
  '255.255.255.255',
  'gate:0',
  'gate:65536',
  'ftp://gate',
  'admin:pw@gate',
  'gate/open?x',
  'constructor://gate',
])('“%s” is not an address', typed => expect(tidy(typed)).toBeNull());

test('an address that is accepted reads the same again, and means the same host to a URL parser', () => {
  const typed = fc.oneof(fc.ipV4(), fc.ipV4Extended(), fc.domain(), fc.webUrl(), fc.string());
  fc.assert(
    fc.property(typed, text => {
      const address = tidy(text);
      if (!address) return;
      expect(tidy(address)).toBe(address);
      expect(new URL(address).hostname).toBe(readDeviceAddress(text, schemes).host);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('one relay has one name, however its address is typed', () => {
  const { settings, relayOf } = brands.hikvision;
  const nameOf = (address, relay) => relayOf(settings.parse({ address, relay, password: 'x' }), 'door');
  expect(nameOf('10.0.0.5', 1)).toBe(nameOf('https://10.0.0.5/', '1'));
  expect(nameOf('10.0.0.5', 1)).not.toBe(nameOf('10.0.0.5', 2));
});
