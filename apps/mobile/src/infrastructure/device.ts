import { Linking, Platform } from 'react-native';

export const deviceName =
  Platform.OS === 'android' ? `${Platform.constants.Brand} ${Platform.constants.Model}` : 'iPhone';

export const deviceLocale = (): string => Intl.DateTimeFormat().resolvedOptions().locale;
export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A phone belongs to no server until someone enters one. */
export const fixedServerUrl: string | null = null;

/** Only a browser, which is tied to the server that it came from, has to go anywhere. */
export function goToServer(_url: string): void {}

/** Calls back with the link that started the app, and each one opened since. */
export function watchLinks(listener: (url: string) => void): () => void {
  void Linking.getInitialURL().then(url => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export function openAppSettings(): void {
  void Linking.openSettings();
}

/** A phone's system takes no notice of the app's own language. */
export function declareLanguage(_language: string): void {}
