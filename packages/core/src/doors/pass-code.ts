import { base32nopad } from '@scure/base';

/** A pass code is random and says nothing: whoever checks it looks it up. */
export const PASS_CODE_BYTES = 20;
/** With a thousand passes live, one guess in 100,000 is right. */
export const PIN_LENGTH = 8;

// The digit is outside the base32 alphabet, so no bare base32 text can be taken for a pass.
const PREFIX = 'V1';
const PASS_CODE = new RegExp(`^${PREFIX}[A-Z2-7]{${(PASS_CODE_BYTES * 8) / 5}}$`);
const PIN = new RegExp(`^[0-9]{${PIN_LENGTH}}$`);

/** 34 characters of QR's alphanumeric set, which fit version 2 at error level M. */
export function passCodeOf(randomBytes: Uint8Array): string {
  return PREFIX + base32nopad.encode(randomBytes);
}

/** `value` is a random whole number below `10 ** PIN_LENGTH`. */
export function pinOf(value: number): string {
  return String(value).padStart(PIN_LENGTH, '0');
}

export function isPassCode(text: string): boolean {
  return PASS_CODE.test(text);
}

export function isPin(text: string): boolean {
  return PIN.test(text);
}

/** A PIN as people read it out: `1234 5678`. */
export function spacedPin(pin: string): string {
  return `${pin.slice(0, PIN_LENGTH / 2)} ${pin.slice(PIN_LENGTH / 2)}`;
}
