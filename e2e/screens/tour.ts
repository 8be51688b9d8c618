import type { Phone } from '../phone';

export interface Guide {
  /** A fresh phone on the demo, signed in as a sample account, or signed out. */
  open(account?: string): Promise<Phone>;
  /** Saves what the phone shows. */
  shoot(phone: Phone, name: string): Promise<void>;
  /** Picks the label for the language being pictured. */
  t(en: string, zh: string): string;
}

/** Walks through one feature's screens. Each file in `tours/` exports one as its default. */
export type Tour = (guide: Guide) => Promise<void>;
