import type { Unsubscribe } from '@greenbook/engine/ports';

/** A set of listeners. */
export class Signal<T = void> {
  private readonly listeners = new Set<(value: T) => void>();

  get listened(): boolean {
    return this.listeners.size > 0;
  }

  listen(listener: (value: T) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(value: T): void {
    for (const listener of this.listeners) listener(value);
  }
}
