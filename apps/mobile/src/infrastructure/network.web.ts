export function watchNetwork(_serverUrl: string, listener: (isConnected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const events = ['online', 'offline'];
  events.forEach(name => addEventListener(name, report));
  return () => events.forEach(name => removeEventListener(name, report));
}
