export const deviceName = 'Browser';

export const deviceLocale = (): string => navigator.language;
export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const fixedServerUrl: string | null = location.origin;

export function goToServer(url: string): void {
  if (url !== location.origin) location.assign(url);
}

export function watchLinks(listener: (url: string) => void): () => void {
  const take = (): void => {
    if (!location.hash) return;
    listener(location.href);
    // The fragment can hold a one-use token, which has no place in the history.
    history.replaceState(null, '', location.pathname);
  };
  take();
  addEventListener('hashchange', take);
  return () => removeEventListener('hashchange', take);
}

/** A page cannot open the browser's settings, and its file picker needs no permission. */
export function openAppSettings(): void {}

export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
