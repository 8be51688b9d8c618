import { createHash, randomBytes } from 'node:crypto';

export interface Credentials {
  user: string;
  password: string;
}

export interface Challenge {
  scheme: 'digest' | 'basic';
  params: Record<string, string>;
}

/** Strongest first. */
const hashes = new Map([
  ['SHA-256', 'sha256'],
  ['MD5', 'md5'],
]);
const PART = /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

const algorithmOf = ({ params }: Challenge): string => (params.algorithm ?? 'MD5').toUpperCase();
const quoted = (value: string): string => `"${value.replace(/["\\]/g, '\\$&')}"`;

/** The strongest challenge that we can answer in a `WWW-Authenticate` header, which may hold several. */
export function bestChallenge(header: string): Challenge | undefined {
  const offered: Challenge[] = [];
  for (const [, name, inQuotes, bare] of header.matchAll(PART)) {
    const [key, value, last] = [
      name!.toLowerCase(),
      inQuotes?.replace(/\\(.)/g, '$1') ?? bare,
      offered.at(-1),
    ];
    if (value === undefined) offered.push({ scheme: key as Challenge['scheme'], params: {} });
    else if (last) last.params[key] = value;
  }
  const digests = offered.filter(
    ({ scheme, params: { nonce, qop = 'auth' } }) =>
      scheme === 'digest' && nonce && qop.split(/\s*,\s*/).includes('auth'),
  );
  const [digest] = [...hashes.keys()].flatMap(name => digests.filter(offer => algorithmOf(offer) === name));
  return digest ?? offered.find(({ scheme }) => scheme === 'basic');
}

/** The `Authorization` header, by RFC 7616. `count` is 1 for a nonce's first use. */
export function answerChallenge(
  challenge: Challenge,
  { user, password }: Credentials,
  { method, path, count }: { method: string; path: string; count: number },
  cnonce = randomBytes(16).toString('hex'),
): string {
  if (challenge.scheme === 'basic') return `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`;
  const { realm = '', nonce = '', qop, opaque, algorithm } = challenge.params;
  const hash = (...parts: string[]): string =>
    createHash(hashes.get(algorithmOf(challenge))!)
      .update(parts.join(':'))
      .digest('hex');
  const nc = count.toString(16).padStart(8, '0');
  const response = hash(
    hash(user, realm, password),
    nonce,
    ...(qop ? [nc, cnonce, 'auth'] : []),
    hash(method, path),
  );
  const fields = [
    ...Object.entries({ username: user, realm, nonce, uri: path, response }).map(
      ([name, value]) => `${name}=${quoted(value)}`,
    ),
    ...(algorithm ? [`algorithm=${algorithm}`] : []),
    ...(qop ? ['qop=auth', `nc=${nc}`, `cnonce=${quoted(cnonce)}`] : []),
    ...(opaque === undefined ? [] : [`opaque=${quoted(opaque)}`]),
  ];
  return `Digest ${fields.join(', ')}`;
}
