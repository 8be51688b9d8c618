import { isEmail } from '@smart-community/core/accounts/address';
import { isLoopback } from '@smart-community/core/server-address';
import { SECOND } from '@smart-community/core/time';
import type { Settings } from './settings';

const SEND_TIMEOUT = 10 * SECOND;

export interface Letter {
  /** An e-mail address or an E.164 number. */
  to: string;
  subject: string;
  text: string;
  /** Given apart from the text, since SMS providers in China accept only templates. */
  code?: string;
  /** A care alert's parts, for the same reason. */
  alert?: { type: string; name: string };
}

export interface Courier {
  canReach(address: string): boolean;
  send(letter: Letter): Promise<void>;
}

async function sendMail(
  smtpUrl: string,
  from: string | undefined,
  { to, subject, text }: Letter,
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const { hostname, username } = new URL(smtpUrl);
  const account = decodeURIComponent(username);
  const transport = createTransport({
    url: smtpUrl,
    // A sign-in code must not cross a network in the clear.
    requireTLS: !isLoopback(hostname),
    connectionTimeout: SEND_TIMEOUT,
    greetingTimeout: SEND_TIMEOUT,
    socketTimeout: SEND_TIMEOUT,
  });
  await transport.sendMail({
    from: from ?? (isEmail(account) ? account : `no-reply@${hostname}`),
    to,
    subject,
    text,
  });
}

async function sendSms(
  url: string,
  token: string | undefined,
  { to, text, code, alert }: Letter,
): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify({ to, text, code, alert }),
    redirect: 'error',
    signal: AbortSignal.timeout(SEND_TIMEOUT),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The SMS relay answered ${response.status}`);
}

/** Sends by the operator's own SMTP server and SMS relay. */
export function createCourier({
  SMTP_URL,
  MAIL_FROM,
  SMS_WEBHOOK_URL,
  SMS_WEBHOOK_TOKEN,
}: Settings): Courier {
  return {
    canReach: address => Boolean(isEmail(address) ? SMTP_URL : SMS_WEBHOOK_URL),
    async send(letter) {
      if (isEmail(letter.to) && SMTP_URL) return sendMail(SMTP_URL, MAIL_FROM, letter);
      if (!isEmail(letter.to) && SMS_WEBHOOK_URL) return sendSms(SMS_WEBHOOK_URL, SMS_WEBHOOK_TOKEN, letter);
      throw new Error('No channel is set up for that kind of address');
    },
  };
}
