import readQr from 'jsqr';
import { useEffect, useRef, type ReactElement } from 'react';
import type { CodeCameraProps } from './CodeCamera';

const LOOK_EVERY = 200;

function codeIn(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  if (width === 0) return undefined;
  const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
  canvas.drawImage(video, 0, 0);
  return readQr(canvas.getImageData(0, 0, width, height).data, width, height)?.data;
}

export function CodeCamera({ onCode, onUnavailable }: CodeCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const element = video.current!;
    const start = async (): Promise<MediaStream> =>
      (element.srcObject = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment' },
      }));
    const started = start().catch(onUnavailable);
    return () => void started.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [onUnavailable]);
  useEffect(() => {
    const timer = setInterval(() => {
      const text = video.current && codeIn(video.current);
      if (text) onCode(text);
    }, LOOK_EVERY);
    return () => clearInterval(timer);
  }, [onCode]);
  const style = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
  return <video ref={video} autoPlay muted playsInline aria-hidden style={style} />;
}
