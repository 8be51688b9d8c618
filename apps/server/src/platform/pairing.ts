import { HOUR } from '@smart-community/core/time';
import { randomInt } from 'node:crypto';
import { fingerprint } from './secrets';

const LIFETIME = HOUR;

/** What a device's row holds while it waits to be paired. Its old key stops working. */
interface Unpaired {
  keyHash: null;
  onlineUntil: 0;
  pairingHash: string;
  pairingExpiresAt: number;
}

/** One-time codes that are read off one screen and typed on a device, which then gets its key. */
export class PairingCodes {
  constructor(
    private readonly alphabet: string,
    private readonly separator: string,
  ) {}

  issue(now: number): { pairingCode: string; unpaired: Unpaired } {
    const { alphabet } = this;
    const group = (): string =>
      Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join('');
    const pairingCode = [group(), group(), group()].join(this.separator);
    const pairingHash = this.hashOf(pairingCode);
    return {
      pairingCode,
      unpaired: { keyHash: null, onlineUntil: 0, pairingHash, pairingExpiresAt: now + LIFETIME },
    };
  }

  /** The same in any case or width, and with any separators. */
  hashOf(typed: string): string {
    const letters = [...typed.normalize('NFKC').toUpperCase()];
    return fingerprint(letters.filter(letter => this.alphabet.includes(letter)).join(''));
  }
}
