import { Signal } from '@greenbook/engine';

/** A value for `useSyncExternalStore`. */
export class Watched<Value> {
  private value: Value;
  private readonly changed = new Signal();

  constructor(value: Value) {
    this.value = value;
  }

  readonly get = (): Value => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    return this.changed.on(listener);
  };

  set(value: Value): void {
    this.value = value;
    this.changed.emit();
  }
}
