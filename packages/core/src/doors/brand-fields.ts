import { z } from 'zod';
import { because, optionalText, refuse, text, typedNumber } from '../api/fields';
import { phrase, type Phrase } from '../phrase';
import { readDeviceAddress, writeDeviceAddress, type Schemes } from './device-address';

type Value = string | number | boolean;

/** One setting of a controller: its rule for the server and the gateway, and its look in the form. */
export interface BrandField<Parsed extends Value = Value> {
  kind: 'text' | 'address' | 'number' | 'secret' | 'toggle';
  label: Phrase;
  hint?: Phrase;
  initial: Value;
  schema: z.ZodType<Parsed>;
  /** Shown only once this other setting is on or filled in. */
  needs?: string;
}

export function addressField(label: Phrase, schemes: Schemes): BrandField<string> {
  const example = `192.168.1.64, 192.168.1.64:${Object.values(schemes)[0]}`;
  const secure = Object.keys(schemes)[1];
  const examples = secure ? `${example}, ${secure}://192.168.1.64` : example;
  const hint = phrase(`Such as ${examples}`, `例如 ${examples}`);
  const schema = text(150).transform((typed, context) => {
    const address = readDeviceAddress(typed, schemes);
    return address
      ? writeDeviceAddress(address)
      : refuse(context, phrase(`Enter an address such as ${example}`, `请输入地址，例如 ${example}`));
  });
  return { kind: 'address', label, hint, initial: '', schema };
}

export function numberField(
  label: Phrase,
  min: number,
  max: number,
  initial: number | '' = min,
): BrandField<number> {
  const hint = phrase(`From ${min} to ${max}`, `${min} 至 ${max}`);
  return { kind: 'number', label, hint, initial, schema: typedNumber(z.number().int().min(min).max(max)) };
}

export function toggleField(label: Phrase, hint: Phrase): BrandField<boolean> {
  return { kind: 'toggle', label, hint, initial: false, schema: z.boolean() };
}

export function topicField(label: Phrase, hint: Phrase, presence?: 'optional'): BrandField<string> {
  const schema = (presence ? optionalText(100) : text(100)).refine(
    topic => !/[#+\s]|^[$/]|\/$/.test(topic),
    because('Leave out spaces, # and +, and a / at either end', '不能含空格、# 或 +，首尾不能是 /'),
  );
  return { kind: 'text', label, hint, initial: '', schema };
}

export function userField(initial: string): BrandField<string> {
  const schema = optionalText(64).regex(/^[ !#-9;-[\]-~]*$/);
  return { kind: 'text', label: phrase('User name', '用户名'), initial, schema };
}

export function passwordField(presence?: 'optional'): BrandField<string> {
  const schema = z.string().max(128);
  const label = phrase('Password', '密码');
  return presence
    ? { kind: 'secret', label, hint: phrase('If one is set', '如已设置'), initial: '', schema }
    : { kind: 'secret', label, initial: '', schema: schema.min(1) };
}

export const certificateField: BrandField<string> = {
  kind: 'text',
  label: phrase('Certificate fingerprint', '证书指纹'),
  hint: phrase(
    'Only for https:// with the device’s own certificate: its SHA-256 fingerprint',
    '仅在使用 https:// 和设备自签名证书时填写其 SHA-256 指纹',
  ),
  initial: '',
  schema: optionalText(100)
    .transform(typed => typed.replace(/[:\s]/g, '').toLowerCase())
    .refine(
      hex => /^([\da-f]{64})?$/.test(hex),
      because('A SHA-256 fingerprint has 64 hex digits', 'SHA-256 指纹为 64 位十六进制数'),
    ),
};

export const pulseField = numberField(phrase('Seconds unlocked', '开锁秒数'), 1, 20, 4);

export const contactField = toggleField(
  phrase('A door contact is wired', '已接门磁'),
  phrase('Shows whether the door is open, and raises alarms', '显示门的开关状态并触发报警'),
);

type ContactRules = { contactInverted: BrandField<boolean>; heldOpenSeconds: BrandField<number> };

export function contactRules(needs: string): ContactRules {
  const inverted = toggleField(
    phrase('Reverse the contact', '门磁信号取反'),
    phrase('If a shut door shows as open', '门关闭却显示为打开时使用'),
  );
  const limit = numberField(phrase('Seconds open before an alarm', '开门超时报警秒数'), 15, 3600, 60);
  return { contactInverted: { ...inverted, needs }, heldOpenSeconds: { ...limit, needs } };
}

export function forcedAlarmField(needs: string): BrandField<boolean> {
  const hint = phrase(
    'Only if every way through, the exit button included, works this relay',
    '仅当出门按钮等所有开门方式都经过该继电器时开启',
  );
  return { ...toggleField(phrase('Alarm when forced open', '强行开门时报警'), hint), needs };
}
