import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCameraAddress, writeCameraAddress } from './address';

test.each([
  ['rtsp://192.168.1.64/Streaming/Channels/102', 'rtsp://192.168.1.64:554/Streaming/Channels/102'],
  [
    ' RTSP://Cam.lan:8554/cam/realmonitor?channel=1&subtype=1 ',
    'rtsp://cam.lan:8554/cam/realmonitor?channel=1&subtype=1',
  ],
  ['１９２.168.1.64', 'rtsp://192.168.1.64:554/'],
  [
    '10.0.0.9/user=admin&password={password}&channel=1',
    'rtsp://10.0.0.9:554/user=admin&password={password}&channel=1',
  ],
])('%s is read as %s', (typed, written) => {
  expect(writeCameraAddress(readCameraAddress(typed))).toBe(written);
});

test.each([
  '',
  'http://192.168.1.64/video',
  'rtsp://admin:secret@192.168.1.64/stream',
  'rtsp://admin:sec/ret@192.168.1.64/stream',
  'rtsp://10.0.0.9/user=admin_password=secret_channel=1',
  'rtsp://10.0.0.9/live\r\nHeader: 1',
  'rtsp://10.0.0.9/$MTX_QUERY',
  'rtsp://10.0.0.9:70000/live',
])('%j is refused', typed => {
  expect(readCameraAddress(typed)).toBeNull();
});

test('whatever is accepted reads back the same, and names the same machine to a URL parser', () => {
  const tail = fc.string({ unit: fc.constantFrom(...'/?&=%2f@:#.a1 \\$'), maxLength: 12 });
  fc.assert(
    fc.property(tail, typed => {
      const address = readCameraAddress(`rtsp://cam.lan/${typed}`);
      fc.pre(address !== null);
      const written = writeCameraAddress(address);
      expect(readCameraAddress(written)).toEqual(address);
      expect(new URL(written)).toMatchObject({ host: 'cam.lan:554', username: '', hash: '' });
    }),
    { seed: 19 },
  );
});
