export interface AppLink {
  /** The server that the link names. */
  server: string;
  /** The `name=value` pairs of its fragment. */
  values: Record<string, string>;
}

/** Reads `https://server/#setup=…`, or the same with `smartcommunity://` as its scheme. */
export function readLink(url: string): AppLink | null {
  const [, server, fragment] =
    /^(?:smartcommunity:\/\/)?((?:https?:\/\/)?[^/#\s]+)\/?#([\w=&.-]+)$/.exec(url.trim()) ?? [];
  if (!server || !fragment) return null;
  return { server, values: Object.fromEntries(fragment.split('&').map(pair => pair.split('='))) };
}
