import { isLoopback } from '@smart-community/core/server-address';
import { z } from 'zod';

const secureUrl = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    url => url.startsWith('https:') || isLoopback(new URL(url).hostname),
    'must be https://, unless it is on this machine',
  );

// Cameras' passwords go there, and it pulls their video from a loopback port.
const localUrl = z
  .url({ protocol: /^http$/, abort: true })
  .refine(url => isLoopback(new URL(url).hostname), 'must be on this machine');

const environment = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    PUBLIC_URL: secureUrl.transform(url => new URL(url).origin).optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUSTED_PROXY: z
      .string()
      .transform(list => list.split(',').map(entry => entry.trim()))
      .pipe(
        z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')),
      )
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }).optional(),
    MAIL_FROM: z.string().optional(),
    SMS_WEBHOOK_URL: secureUrl.optional(),
    SMS_WEBHOOK_TOKEN: z.string().optional(),
    MEDIAMTX_API_URL: localUrl.optional(),
    MEDIAMTX_WEBRTC_URL: localUrl.optional(),
    WEBRTC_HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or IP address').optional(),
    WEBRTC_PORT: z.coerce.number().int().min(1).max(65535).optional(),
    ICE_SERVERS: z
      .string()
      .transform(list => list.split(',').map(entry => entry.trim()))
      .pipe(z.array(z.string().regex(/^(stun|turn)s?:[^\s/@]+$/, 'must list stun: or turn: addresses')))
      .optional(),
    TURN_SECRET: z.string().optional(),
    METRICS_PORT: z.coerce.number().int().min(1).max(65535).optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => !TLS_CERT === !TLS_KEY, 'TLS_CERT and TLS_KEY must be set together')
  .refine(
    ({ MEDIAMTX_API_URL, MEDIAMTX_WEBRTC_URL }) => !MEDIAMTX_API_URL === !MEDIAMTX_WEBRTC_URL,
    'MEDIAMTX_API_URL and MEDIAMTX_WEBRTC_URL must be set together',
  )
  .refine(
    ({ ICE_SERVERS, TURN_SECRET }) => TURN_SECRET || !ICE_SERVERS?.some(url => url.startsWith('turn')),
    'A turn: address in ICE_SERVERS needs TURN_SECRET',
  )
  .refine(
    ({ HOST, TLS_CERT, TRUSTED_PROXY }) => isLoopback(HOST) || TLS_CERT || TRUSTED_PROXY,
    'HOST is not loopback, and tokens open doors: set TLS_CERT and TLS_KEY, or name the HTTPS reverse proxy in TRUSTED_PROXY',
  );

export type Settings = z.output<typeof environment>;

/** Validates the environment, and names every setting that is wrong without repeating its value. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) =>
    [path[0], message].filter(Boolean).join(': '),
  );
  throw new Error(`The settings are not valid:\n  ${faults.join('\n  ')}`);
}
