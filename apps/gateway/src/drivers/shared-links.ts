export interface Link {
  close?(): void;
  /** Allows one more try of a password that was rejected. */
  forgive(): void;
}

/** Doors on one device or broker share a link, so that they take turns and a wrong password is tried once. */
export class SharedLinks {
  private readonly links = new Map<string, { link: Link; users: number }>();

  /** `forgive` and `close` are ready to be the driver's own. */
  borrow<Kind extends Link>(identity: unknown[], create: () => Kind): { link: Kind } & Required<Link> {
    const key = JSON.stringify(identity);
    const entry = this.links.get(key) ?? { link: create(), users: 0 };
    this.links.set(key, entry);
    entry.users++;
    return {
      link: entry.link as Kind,
      forgive: () => entry.link.forgive(),
      close: () => {
        if (--entry.users > 0) return;
        this.links.delete(key);
        entry.link.close?.();
      },
    };
  }
}
