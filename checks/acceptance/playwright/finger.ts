import { setTimeout } from 'node:timers/promises';
import type { CDPSession } from '@playwright/test';
import type { Offset } from '../driver.ts';

export interface Point {
  x: number;
  y: number;
}

const FRAME_MS = 16;

/** One finger on the screen. Its events enter the browser as hardware's do, so they scroll, fling and cancel. */
export class Finger {
  private readonly session: CDPSession;
  private at: Point = { x: 0, y: 0 };
  /** The gesture keeps its own time, so that its speed does not depend on the machine's. */
  private time = 0;

  constructor(session: CDPSession) {
    this.session = session;
  }

  down(at: Point): Promise<void> {
    this.at = at;
    this.time = Date.now();
    return this.send('touchStart');
  }

  async move({ dx = 0, dy = 0 }: Offset, frames: number): Promise<void> {
    for (let frame = 0; frame < frames; frame++) {
      this.at = { x: this.at.x + dx / frames, y: this.at.y + dy / frames };
      this.time += FRAME_MS;
      await this.send('touchMove');
    }
  }

  async rest(ms: number): Promise<void> {
    await setTimeout(ms);
    this.catchUp();
  }

  /** Counts the time that has really passed, as when a scenario did other things in mid-touch. */
  catchUp(): void {
    this.time = Math.max(this.time, Date.now());
  }

  up(): Promise<void> {
    return this.send('touchEnd');
  }

  /** The first lands now, and each of the others `gapMs` after the last, however busy the page is. */
  async tapEach(points: Point[], gapMs: number): Promise<void> {
    this.time = Date.now() - gapMs;
    for (const point of points) {
      this.at = point;
      this.time += gapMs;
      await setTimeout(Math.max(0, this.time - Date.now()));
      await this.send('touchStart');
      await this.up();
    }
  }

  async tapAgain(): Promise<void> {
    await this.down(this.at);
    await this.up();
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd'): Promise<void> {
    const touchPoints = type === 'touchEnd' ? [] : [{ x: this.at.x, y: this.at.y }];
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: this.time / 1000 });
  }
}
