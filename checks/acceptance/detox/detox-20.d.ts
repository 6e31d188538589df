// What Detox 20 has beyond @types/detox 17, the last typings that do not install Detox itself.
declare namespace Detox {
  interface Matchers {
    /** A pattern must match the whole value. */
    id(id: string | RegExp): Matchers;
    text(text: string | RegExp): Matchers;
  }

  interface Actions<R> {
    /** Positions are fractions of each element's size. */
    longPressAndDrag(
      duration: number,
      fromX: number,
      fromY: number,
      target: DetoxAny,
      toX: number,
      toY: number,
      speed: Speed,
      holdDuration: number,
    ): Promise<Actions<R>>;
  }

  /** `detox/internals`, its interface for a test runner other than Jest. */
  interface Internals {
    init(options: { cwd: string }): Promise<void>;
    cleanup(): Promise<void>;
  }
}
