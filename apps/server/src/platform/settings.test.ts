import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('the default is loopback, and an empty variable counts as unset', () => {
  expect(readSettings({ HOST: '', DATABASE_URL: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test.each([
  [{ HOST: '0.0.0.0' }, /TLS_CERT and TLS_KEY, or name the HTTPS reverse proxy/],
  [{ TLS_CERT: 'cert.pem' }, /must be set together/],
  [{ PORT: 'eighty' }, /PORT/],
  [{ DATABASE_URL: 'mysql://user:hunter2@db/estate' }, /DATABASE_URL: must start with postgres/],
  [{ SMS_WEBHOOK_URL: 'http://relay.example.com' }, /SMS_WEBHOOK_URL: must be https/],
  [{ HOST: '0.0.0.0', TRUSTED_PROXY: 'true' }, /TRUSTED_PROXY: must list IP addresses/],
])('%j is refused by name', (variables, message) => {
  expect(() => readSettings(variables)).toThrow(message);
  expect(() => readSettings(variables)).not.toThrow('hunter2');
});
