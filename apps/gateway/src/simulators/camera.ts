import { spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { Duplex } from 'node:stream';

const PATTERN = [
  '-loglevel quiet -re -f lavfi -i testsrc2=size=640x360:rate=15',
  // An hour at most, in case the gateway is killed and leaves it running.
  '-t 3600',
  '-c:v libx264 -preset ultrafast -tune zerolatency -pix_fmt yuv420p -g 5 -threads 1',
  '-f rtp -payload_type 96 -rtpflags skip_rtcp -pkt_size 1200',
].flatMap(line => line.split(' '));

const DESCRIPTION = [
  'v=0',
  'o=- 0 0 IN IP4 127.0.0.1',
  's=Simulated camera',
  't=0 0',
  'm=video 0 RTP/AVP 96',
  'a=rtpmap:96 H264/90000',
  'a=fmtp:96 packetization-mode=1',
  'a=control:video',
  '',
].join('\r\n');

const REPLIES: Record<string, string> = {
  OPTIONS: 'Public: DESCRIBE, SETUP, PLAY, TEARDOWN\r\n\r\n',
  DESCRIBE: `Content-Type: application/sdp\r\nContent-Length: ${DESCRIPTION.length}\r\n\r\n${DESCRIPTION}`,
  SETUP: 'Transport: RTP/AVP/TCP;unicast;interleaved=0-1\r\n\r\n',
};
const REQUEST = /([A-Z_]+) rtsp:\S+ RTSP\/1\.0\r\n[^]*?CSeq: (\d+)[^]*?\r\n\r\n/;
const LONGEST_REQUEST = 4096;

/** One connection to a camera that shows ffmpeg's test pattern, by RTSP over TCP. Rejects without ffmpeg. */
export async function connectSimulatedCamera(): Promise<Duplex> {
  const packets = createSocket('udp4');
  await once(packets.bind(0, '127.0.0.1'), 'listening');
  const ffmpeg = spawn(
    'ffmpeg',
    [...PATTERN, `rtp://127.0.0.1:${packets.address().port}?localaddr=127.0.0.1`],
    {
      stdio: ['pipe', 'ignore', 'ignore'],
    },
  );
  let unread = '';
  let isPlaying = false;

  const camera = new Duplex({
    read() {},
    write(piece: Buffer, _encoding, onTaken) {
      // Whatever lies between requests is the receiver's reports, which a test pattern can ignore.
      unread = (unread + piece.toString('latin1')).slice(-LONGEST_REQUEST);
      for (let request; (request = REQUEST.exec(unread));) {
        const [whole, method = '', sequence] = request;
        unread = unread.slice(request.index + whole.length);
        this.push(`RTSP/1.0 200 OK\r\nCSeq: ${sequence}\r\nSession: 1\r\n${REPLIES[method] ?? '\r\n'}`);
        isPlaying ||= method === 'PLAY';
      }
      onTaken();
    },
    destroy(error, onClosed) {
      ffmpeg.kill('SIGKILL');
      packets.close(() => onClosed(error));
    },
  });
  packets.on('message', packet => {
    const heading = Buffer.from([0x24, 0, packet.length >> 8, packet.length & 0xff]);
    if (isPlaying) camera.push(Buffer.concat([heading, packet]));
  });
  ffmpeg.on('close', () => camera.destroy());
  await once(ffmpeg, 'spawn');
  return camera;
}
