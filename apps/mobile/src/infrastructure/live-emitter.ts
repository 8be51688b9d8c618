import type { LiveEventName, LiveEvents, LiveSource } from '@smart-community/core/live-events';

/** Hands the socket's events to the app. On its own, with a test calling `emit`, it is the socket's stand-in. */
export class LiveEmitter implements LiveSource {
  private readonly listeners = new Map<string, Set<(event: never) => void>>();

  listen<Name extends LiveEventName>(name: Name, listener: (event: LiveEvents[Name]) => void): () => void {
    const listeners = this.listeners.get(name) ?? new Set();
    this.listeners.set(name, listeners.add(listener));
    return () => listeners.delete(listener);
  }

  emit<Name extends LiveEventName>(name: Name, event: LiveEvents[Name]): void {
    for (const listener of this.listeners.get(name) ?? []) listener(event as never);
  }
}
