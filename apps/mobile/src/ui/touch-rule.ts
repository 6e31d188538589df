import type { TouchListener, TouchPoint } from '../platform/touches-type.ts';

/** A finger that lands sooner than this after a change was on its way before it. */
export const SETTLE_MS = 350;
/** How far apart, in points, the two taps of a double tap land. */
const DOUBLE_TAP_REACH = 24;

export interface Control {
  /** Tells it from every other control. */
  id: object;
  /** Which cell of a ladder. Quick taps on different cells all count. */
  cell?: string;
  /** Quick taps all count, as on a stepper's arrow. */
  repeats?: boolean;
  /** When it last appeared, moved, was uncovered or came to mean something else. */
  changedAt: number;
}

interface Touch {
  down: TouchPoint;
  up?: TouchPoint;
  takenBy?: Control;
}

/** A touch belongs to what was on screen when the finger started towards it. Every control asks here before it acts. */
export class TouchRule implements TouchListener {
  private latest: Touch | undefined;
  private previous: Touch | undefined;

  down(point: TouchPoint): void {
    [this.previous, this.latest] = [this.latest, { down: point }];
  }

  up(point: TouchPoint): void {
    if (this.latest) this.latest.up = point;
  }

  get landedAt(): number {
    return this.latest?.down.at ?? -Infinity;
  }

  /** When a finger was last on the screen. It is infinite while one is there. */
  get touchedAt(): number {
    return this.latest ? (this.latest.up?.at ?? Infinity) : -Infinity;
  }

  /** Whether the latest touch is the second half of a double tap. */
  get isSecondTap(): boolean {
    const [lifted, landed] = [this.previous?.up, this.latest?.down];
    if (!lifted || !landed) return false;
    return (
      landed.at - lifted.at < SETTLE_MS && Math.hypot(landed.x - lifted.x, landed.y - lifted.y) <= DOUBLE_TAP_REACH
    );
  }

  /** Whether the latest touch was meant for this control, which then has it. */
  give(control: Control): boolean {
    const { latest } = this;
    if (!latest) return true;
    const meant = this.isSecondTap ? this.carriesOn(control) : this.wasSettled(control);
    if (meant) latest.takenBy = control;
    return meant;
  }

  private wasSettled({ changedAt }: Control): boolean {
    return (this.latest?.down.at ?? Infinity) - changedAt >= SETTLE_MS;
  }

  private carriesOn(control: Control): boolean {
    const first = this.previous?.takenBy;
    if (first?.id !== control.id) return false;
    // A stepper may shift its own sheet a little, and is still what the finger is on.
    return control.repeats === true || (control.cell !== first.cell && this.wasSettled(control));
  }
}
