import { useEffect, useRef, type ReactElement } from 'react';
import type { WebFrameProps } from '../domain/web-frame';

export function WebFrame({ source, title, onMessage }: WebFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    function receive({ source: sender, data }: MessageEvent): void {
      if (sender === frame.current?.contentWindow) onMessage?.(String(data));
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);
  const content =
    'uri' in source
      ? { src: source.uri, allow: 'autoplay; camera; microphone; fullscreen' }
      : { srcDoc: source.html, sandbox: 'allow-popups allow-popups-to-escape-sandbox' };
  return (
    <iframe
      ref={frame}
      title={title}
      {...content}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
    />
  );
}
