import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Browser, expect as impatientExpect, type Locator, type Page } from '@playwright/test';
import {
  type DeviceOptions,
  type Direction,
  type Driver,
  describeTarget,
  HOLD_MS,
  isOffset,
  LOOK_MS,
  type Offset,
  type PickedFile,
  type Target,
} from '../driver.ts';
import { PATIENCE_MS } from '../steps.ts';
import { seriousFaults } from './axe.ts';
import { cutTexts } from './cut-texts.ts';
import { Finger, type Point } from './finger.ts';
import { countColor } from './pixels.ts';
import { hurry, lookBeforeEachTouch } from './touch-clock.ts';

const expect = impatientExpect.configure({ timeout: PATIENCE_MS });

const LOCAL = /^((https?|wss?):\/\/127\.0\.0\.1[:/]|data:|blob:)/;
/** A finger that rests this long before it lifts starts no fling. */
const SETTLE_MS = 150;
export const DIRECTIONS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const;
const CHOSEN = ['checked', 'selected', 'pressed'].map((state) => `[aria-${state}="true"]`).join() + ',:checked';

interface BrowserOptions extends DeviceOptions {
  url: string;
  outputDir: string;
}

/** The web build in Chromium, as a 390x844 touch screen. */
export class BrowserDriver implements Driver {
  /** Uncaught errors, and requests that left loopback. */
  readonly faults: string[] = [];
  readonly consoleErrors: string[] = [];
  readonly page: Page;
  gestures = 0;
  /** Where a launch goes. */
  url: string;
  connectToHost?: Driver['connectToHost'];
  readonly finger: Finger;
  private readonly options: BrowserOptions;

  static async open(browser: Pick<Browser, 'newContext'>, options: BrowserOptions): Promise<BrowserDriver> {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      isMobile: true,
      colorScheme: 'dark',
      locale: options.locale ?? 'en-GB',
      timezoneId: options.timeZone ?? 'Europe/London',
    });
    context.setDefaultTimeout(PATIENCE_MS);
    if (options.movesClock) await context.clock.install({ time: options.startsAt });
    if (!options.realTime) await lookBeforeEachTouch(context);
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * (options.textScale ?? 1)) } });
    if (options.safeArea) await session.send('Emulation.setSafeAreaInsetsOverride', { insets: options.safeArea });
    return new BrowserDriver(page, new Finger(session), options);
  }

  private constructor(page: Page, finger: Finger, options: BrowserOptions) {
    this.page = page;
    this.finger = finger;
    this.options = options;
    this.url = options.url;
    const checkAddress = (request: { url(): string }) => {
      if (!LOCAL.test(request.url())) this.faults.push(`A request left loopback: ${request.url()}`);
    };
    page.context().on('request', checkAddress);
    page.on('websocket', checkAddress);
    page.on('pageerror', (error) => this.faults.push(`Page error: ${error.stack ?? error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(`Console: ${message.text()}`);
    });
  }

  async launch(): Promise<void> {
    if (this.page.url() !== 'about:blank') return;
    await this.page.goto(this.url);
    assert.equal(await this.page.evaluate('typeof SharedArrayBuffer'), 'undefined', 'Safari has none, so nor may we.');
  }

  async relaunch(): Promise<void> {
    await this.page.goto('about:blank');
    await this.launch();
  }

  async openBeside(target: string): Promise<string> {
    const tab = await this.page.context().newPage();
    await tab.goto(this.options.url);
    return tab
      .getByTestId(target)
      .innerText()
      .finally(() => tab.close());
  }

  async openUrl(url: string): Promise<void> {
    await this.page.goto(url);
  }

  close(): Promise<void> {
    return this.page.context().close();
  }

  async tap(target: Target, options?: { force?: boolean }): Promise<void> {
    this.gestures++;
    await this.look(target);
    await this.locate(target).tap(options);
  }

  async tapQuickly(targets: Target[], gapMs = 150): Promise<void> {
    this.gestures += targets.length;
    const points: Point[] = [];
    for (const target of targets) points.push(await this.measure(target));
    await hurry(
      this.page,
      targets.map((_, index) => index > 0),
    );
    await this.finger.tapEach(points, gapMs);
  }

  async hold(target: Target, ms = HOLD_MS): Promise<void> {
    await this.touchDown(target);
    await this.finger.rest(ms);
    await this.finger.up();
  }

  type(target: Target, text: string): Promise<void> {
    this.gestures++;
    return this.locate(target).fill(text);
  }

  async submit(target: Target): Promise<void> {
    await this.locate(target).press('Enter');
    await this.page.evaluate(() => (document.activeElement as HTMLElement | null)?.blur());
  }

  async swipe(target: Target, direction: Direction): Promise<void> {
    this.gestures++;
    const [right, down] = DIRECTIONS[direction];
    const { x, y, width, height } = await this.measure(target);
    const dx = right * Math.max(120, width * 0.7);
    const dy = down * Math.max(120, height * 0.7);
    await this.finger.down({ x: x - right * width * 0.35, y: y - down * height * 0.35 });
    await this.finger.move({ dx, dy }, 8);
    await this.finger.up();
  }

  async flingAndCatch(target: Target, direction: Direction): Promise<void> {
    await this.swipe(target, direction);
    await this.finger.tapAgain();
  }

  async drag(target: Target, to: Target | Offset, { holdMs = 0 } = {}): Promise<void> {
    this.gestures++;
    const end = isOffset(to) ? to : await this.measure(to, { mayBeCovered: true });
    const start = await this.measure(target);
    await this.finger.down(start);
    await this.finger.rest(holdMs);
    await this.finger.move('x' in end ? { dx: end.x - start.x, dy: end.y - start.y } : end, 12);
    await this.finger.rest(SETTLE_MS);
    await this.finger.up();
  }

  async scroll(target: Target, dy: number): Promise<void> {
    if (Math.abs(dy) < 2000) return this.drag(target, { dy: -dy });
    // Beyond a finger's reach in one stroke, the wheel stands in for a dozen flicks.
    await this.locate(target).hover();
    await this.page.mouse.wheel(0, dy);
  }

  async touchDown(target: Target): Promise<void> {
    this.gestures++;
    await this.finger.down(await this.measure(target));
  }

  touchMove(by: Offset): Promise<void> {
    this.finger.catchUp();
    return this.finger.move(by, 4);
  }

  touchUp(): Promise<void> {
    this.finger.catchUp();
    return this.finger.up();
  }

  back(): Promise<void> {
    return this.tap({ id: 'back', index: -1 });
  }

  expectText(target: Target, text: string | RegExp): Promise<void> {
    return expect(this.locate(target)).toContainText(text);
  }

  expectLabel(target: Target, label: string | RegExp): Promise<void> {
    const locator = this.locate(target);
    const read = () => locator.getAttribute('aria-label');
    return typeof label === 'string'
      ? expect.poll(read, { intervals: [50] }).toContain(label)
      : expect(locator).toHaveAttribute('aria-label', label);
  }

  expectValue(target: Target, value: string): Promise<void> {
    return expect(this.locate(target)).toHaveValue(value);
  }

  expectVisible(target: Target): Promise<void> {
    return expect(this.locate(target).first()).toBeVisible();
  }

  expectInView(target: Target): Promise<void> {
    return expect(this.locate(target)).toBeInViewport({ ratio: 0.98 });
  }

  async expectUncut(target: Target): Promise<void> {
    await this.expectVisible(target);
    await expect.poll(() => cutTexts(this.locate(target)), { intervals: [50] }).toEqual([]);
  }

  expectGone(target: Target): Promise<void> {
    return this.expectCount(target, 0);
  }

  expectDisabled(target: Target): Promise<void> {
    return expect(this.locate(target)).toBeDisabled();
  }

  expectEnabled(target: Target): Promise<void> {
    return expect(this.locate(target)).toBeEnabled();
  }

  expectChosen(target: Target, chosen: boolean): Promise<void> {
    const read = () => this.locate(target).evaluate((node, on) => node.matches(on) || !!node.querySelector(on), CHOSEN);
    return expect.poll(read, { intervals: [50] }).toBe(chosen);
  }

  expectCount(target: Target, count: number): Promise<void> {
    return expect(this.locate(target)).toHaveCount(count);
  }

  async expectAccessible(): Promise<void> {
    assert.deepEqual(await seriousFaults(this.page), []);
  }

  readTexts(target: Target): Promise<string[]> {
    return this.locate(target).allInnerTexts();
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  background(): Promise<void> {
    return this.setVisibility('hidden');
  }

  foreground(): Promise<void> {
    return this.setVisibility('visible');
  }

  async pickFile(target: Target, { name, content }: PickedFile): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(target)]);
    await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async download(target: Target): Promise<{ name: string; text: string }> {
    const [file] = await Promise.all([this.page.waitForEvent('download'), this.tap(target)]);
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
  }

  async setViewport(width: number, height: number, safeArea?: DeviceOptions['safeArea']): Promise<void> {
    if (safeArea) {
      const session = await this.page.context().newCDPSession(this.page);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 0, right: 0, bottom: 0, left: 0, ...safeArea },
      });
    }
    await this.page.setViewportSize({ width, height });
  }

  setColorScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    return this.page.emulateMedia({ colorScheme });
  }

  advanceClock(ms: number): Promise<void> {
    assert.ok(this.options.movesClock, "To move a device's clock, give the scenario `movesClock: true`.");
    return this.page.clock.fastForward(ms);
  }

  countColor(target: Target, color: string): Promise<number> {
    return countColor(this.locate(target), color);
  }

  async screenshot(name: string): Promise<string> {
    const path = join(this.options.outputDir, `${name}.png`);
    await this.page.screenshot({ path, animations: 'disabled' });
    return path;
  }

  private locate(target: Target): Locator {
    const full = describeTarget(target);
    const scope = full.within ? this.locate(full.within) : this.page;
    const found = 'id' in full ? scope.getByTestId(full.id) : scope.getByText(full.text);
    const shown = found.filter({ visible: true });
    return full.index === undefined ? shown : shown.nth(full.index);
  }

  private async look(target: Target): Promise<void> {
    if (!this.options.realTime) return;
    await this.locate(target).waitFor();
    await this.finger.rest(LOOK_MS);
  }

  /** The middle and size of the target's part of the screen, once it has stopped moving. */
  private async measure(
    target: Target,
    { mayBeCovered = false } = {},
  ): Promise<Point & { width: number; height: number }> {
    const locator = this.locate(target);
    await this.look(target);
    await (mayBeCovered ? locator.waitFor() : locator.hover({ trial: true }));
    return locator.evaluate((node) => {
      const box = node.getBoundingClientRect();
      const [left, top] = [Math.max(0, box.left), Math.max(0, box.top)];
      const [width, height] = [Math.min(innerWidth, box.right) - left, Math.min(innerHeight, box.bottom) - top];
      return { x: left + width / 2, y: top + height / 2, width, height };
    });
  }

  /** A headless page is always visible, so the test says otherwise in its place. */
  private setVisibility(state: DocumentVisibilityState): Promise<void> {
    return this.page.evaluate((value) => {
      Object.defineProperties(document, {
        visibilityState: { value, configurable: true },
        hidden: { value: value === 'hidden', configurable: true },
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
