import type { z } from 'zod';
import type { Permission } from '../people/permissions';

/**
 * Who may call a route. `applicant` is a pending or active member, `member` an active one,
 * `resident` an active member with a home, and a permission names staff whose title grants it.
 */
export type Access = 'public' | 'signedIn' | 'applicant' | 'member' | 'resident' | Permission;

/** One declaration gives the server's guard and validation, the API docs and the app's types. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Parameters are written `:name`. */
  path: string;
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes, up to this many. */
  uploadLimit?: number;
  /** `file` answers with bytes instead of JSON. */
  reply: z.ZodType | 'file';
  /** Marks a staff route that is not a GET and yet may leave nothing in the audit trail. */
  unaudited?: true;
}

export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;
export type ReplyOf<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : never;

/** What a client passes to call a route. */
export type RequestOf<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<R> }) &
  (R['query'] extends z.ZodType ? { query?: Partial<z.input<R['query']>> } : { query?: undefined }) &
  (R['body'] extends z.ZodType ? { body: z.input<R['body']> } : { body?: undefined });

/** The path and query string of one call. */
export function urlOf(
  { path }: Route,
  { params = {}, query = {} }: { params?: Record<string, string>; query?: object } = {},
): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

export const COMMUNITY_HEADER = 'x-community-id';
/** Every reply carries the server's clock in epoch milliseconds, which phones track. */
export const SERVER_TIME_HEADER = 'x-server-time';
