import { phrase, type Phrase } from './phrase';

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i.test(host);
}

export type ServerAddress = { url: string } | { fault: Phrase };

/**
 * Reads a server's address as someone types or pastes it. Tokens open doors, so plain HTTP is
 * accepted only to this machine, unless `allowPlainHttp` (debug builds) says otherwise.
 */
export function readServerAddress(typed: string, allowPlainHttp = false): ServerAddress {
  // React Native's URL class is partial, so this does not rely on it.
  const parts = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?(?:[?#].*)?$/i.exec(
    typed.normalize('NFKC').replace(/。/g, '.').trim(),
  );
  if (!parts) {
    return {
      fault: phrase('Enter an address such as estate.example.com', '请输入地址，例如 estate.example.com'),
    };
  }
  const [, typedScheme, host = '', port = '', path = ''] = parts;
  const scheme = typedScheme?.toLowerCase() ?? (isLoopback(host) ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback(host) && !allowPlainHttp) {
    return {
      fault: phrase(
        'Use an https:// address. Plain HTTP would expose your door keys.',
        '请使用 https:// 地址。明文 HTTP 会泄露开门凭据。',
      ),
    };
  }
  if (/[^/]/.test(path)) {
    return { fault: phrase('Enter the server’s name only, with no path', '只需输入服务器名称，不含路径') };
  }
  return { url: `${scheme}://${host.toLowerCase()}${port}` };
}
