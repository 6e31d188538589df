import type { Price, RunnerId } from '@greenbook/domain';
import type { Stop } from '@greenbook/engine';
import type { ColumnName } from './columns.ts';
import type { Hedge } from './hedges.ts';
import type { OwnOrders } from './holdings.ts';
import type { LadderScroll } from './scroll.ts';

/** A cell, with all that it showed when the finger landed. */
export interface Aim {
  runner: RunnerId;
  column: ColumnName;
  price: Price;
  version: number;
  canBet: boolean;
  orders?: OwnOrders;
  stops?: Stop[];
  hedge?: Hedge;
  /** On a row that stands for the best prices beyond it. `beside` is any of its cells with no price to bet at. */
  edge?: 'price' | 'beside';
  /** When it last came to mean something else, if the other cells did not. */
  changedAt?: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface LadderActions {
  tap(aim: Aim): void;
  /** A finger has rested on a price. */
  hold(aim: Aim): void;
  /** An order or a stop was dragged to another price. */
  drop(aim: Aim, price: Price): void;
  /** 1 asks for the next runner. */
  swipe(direction: 1 | -1): void;
  /** The cell under the finger, or undefined once there is none. */
  press(aim: Aim | undefined): void;
}

export interface TouchSurface {
  readonly scroll: LadderScroll;
  rowHeight(): number;
  aimAt(point: Point): Aim | undefined;
  /** The touch rule's answer for this cell. */
  isMeant(aim: Aim): boolean;
  actions(): LadderActions;
  /** The scroll or the highlight has changed. */
  moved(): void;
}

const HOLD_MS = 450;
const SWIPE_DISTANCE = 48;
/** In points a second. A finger that leaves faster meant to scroll, and only happened to start on an order. */
const MAX_DROP_SPEED = 400;

/** A browser reports the speed of the last movement, however long the finger has rested since. */
const RESTED_MS = 120;

interface Contact {
  start: Point;
  startTop: number;
  /** Undefined for a touch that can no longer act on a cell. */
  aim: Aim | undefined;
  mode: 'press' | 'scroll' | 'swipe' | 'drag' | 'lifted';
  over?: Price;
  movedAt?: number;
}

function canDrag({ column, orders, stops }: Aim): boolean {
  return column === 'mine' ? orders !== undefined : column === 'price' && stops !== undefined;
}

/** What one finger does to a ladder. Only a touch that lands on still rows, and stays there, can bet. */
export class LadderTouch {
  private readonly surface: TouchSurface;
  private contact: Contact | undefined;
  private holdTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(surface: TouchSurface) {
    this.surface = surface;
  }

  get holding(): boolean {
    return this.contact !== undefined && this.contact.mode !== 'lifted';
  }

  /** The cell that is pressed, or the one that an order or a stop is being carried over. */
  get highlight(): { column: ColumnName; price: Price; carrying: boolean } | undefined {
    const { aim, mode, over } = this.contact ?? {};
    if (aim === undefined || mode === 'lifted') return undefined;
    return { column: aim.column, price: over ?? aim.price, carrying: mode === 'drag' };
  }

  down(start: Point): void {
    const { scroll } = this.surface;
    const aim = scroll.flinging ? undefined : this.surface.aimAt(start);
    scroll.moveTo(scroll.top);
    this.contact = { start, startTop: scroll.top, aim, mode: 'press' };
    clearTimeout(this.holdTimer);
    // A stop is held to be dragged.
    if (aim?.column === 'price' && !aim.stops && !aim.edge)
      this.holdTimer = setTimeout(() => this.act('hold'), HOLD_MS);
    this.surface.actions().press(aim);
    this.surface.moved();
  }

  /** Called only once the finger has gone further than a tap may. */
  move(point: Point, now: number): void {
    const { contact, surface } = this;
    if (!contact) return;
    const [dx, dy] = [point.x - contact.start.x, point.y - contact.start.y];
    contact.movedAt = now;
    if (contact.mode === 'press') {
      // A thumb carries an order along an arc, so any direction drags it.
      const free = Math.abs(dx) > Math.abs(dy) ? 'swipe' : 'scroll';
      contact.mode = contact.aim && canDrag(contact.aim) ? 'drag' : free;
      if (contact.mode !== 'drag') this.spoil();
    }
    if (contact.mode === 'scroll') surface.scroll.moveTo(contact.startTop + dy / surface.rowHeight());
    if (contact.mode === 'drag') {
      const over = surface.aimAt({ x: contact.start.x, y: point.y });
      contact.over = over?.edge ? undefined : over?.price;
    }
    surface.moved();
  }

  /** The finger lifted after moving. */
  release(point: Point, lastVelocityY: number, now: number): void {
    const { contact, surface } = this;
    if (!contact) return;
    const { aim, mode, over, start, movedAt = now } = contact;
    const velocityY = now - movedAt > RESTED_MS ? 0 : lastVelocityY;
    const dx = point.x - start.x;
    if (mode === 'scroll') surface.scroll.release(velocityY / surface.rowHeight(), now);
    if (mode === 'swipe' && Math.abs(dx) >= SWIPE_DISTANCE) surface.actions().swipe(dx < 0 ? 1 : -1);
    if (
      aim &&
      over !== undefined &&
      over !== aim.price &&
      Math.abs(velocityY) <= MAX_DROP_SPEED &&
      surface.isMeant(aim)
    ) {
      surface.actions().drop(aim, over);
    }
    this.spoil();
  }

  /** The touch is over, however it ended. Its tap may be reported before or after this. */
  end(): void {
    const { scroll } = this.surface;
    clearTimeout(this.holdTimer);
    if (this.contact) {
      if (this.contact.mode !== 'press') this.spoil();
      this.contact.mode = 'lifted';
    }
    if (!scroll.flinging) scroll.moveTo(Math.round(scroll.top));
    this.surface.actions().press(undefined);
    this.surface.moved();
  }

  tap(): void {
    this.act('tap');
  }

  private act(how: 'tap' | 'hold'): void {
    const aim = this.contact?.mode === 'drag' ? undefined : this.contact?.aim;
    this.spoil();
    if (aim && this.surface.isMeant(aim)) this.surface.actions()[how](aim);
  }

  /** Stops this touch from acting on a cell: a second finger has landed, or the rows have changed under it. */
  spoil(): void {
    if (this.contact?.aim === undefined) return;
    this.contact.aim = undefined;
    this.surface.actions().press(undefined);
    this.surface.moved();
  }
}
