import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';
import { type Direction, type Driver, HOLD_MS, isOffset, LOOK_MS, type Offset, type Target } from '../driver.ts';
import { eventually } from '../steps.ts';
import { type Found, findAll, findOne, scrollTo, textOf } from './elements.ts';

/** The scenario needs something that Detox cannot do, so it is skipped. */
export class BrowserOnly extends Error {}

const browserOnly = (what: string) => (): Promise<never> => Promise.reject(new BrowserOnly(`It needs ${what}.`));

/** The price stream never lets the app fall idle, so Detox must not wait for that. */
const LAUNCH = { launchArgs: { detoxEnableSynchronization: 0 }, permissions: { notifications: 'YES' } } as const;

function assertHas(actual: string, expected: string | RegExp): void {
  if (typeof expected === 'string') assert.ok(actual.includes(expected), `"${actual}" lacks "${expected}".`);
  else assert.match(actual, expected);
}

/** The phone build on a simulator or an attached Android device. */
export class DeviceDriver implements Driver {
  gestures = 0;
  private launched = false;
  private relaunched = false;
  private offline = false;

  touchDown = browserOnly('a held touch');
  touchMove = browserOnly('a held touch');
  touchUp = browserOnly('a held touch');
  tapQuickly = browserOnly('taps a fraction of a second apart');
  openUrl = browserOnly('a web page');
  pickFile = browserOnly("the system's file picker");
  download = browserOnly("the system's share sheet");
  setViewport = browserOnly('another screen size');
  setColorScheme = browserOnly('another colour scheme');
  advanceClock = browserOnly("to move the device's clock");
  expectAccessible = browserOnly('axe');
  expectUncut = browserOnly("the text's own size");
  countColor = browserOnly("the screen's pixels");

  async launch(): Promise<void> {
    if (this.launched) return;
    this.launched = true;
    // The keychain outlives an uninstall, and would carry the last scenario's session into this one.
    if (device.getPlatform() === 'ios') await device.clearKeychain();
    await device.launchApp({ ...LAUNCH, delete: true });
  }

  async resumedSession(): Promise<boolean> {
    if (!this.relaunched) return false;
    this.relaunched = false;
    const first = await findOne(/^(sign-in|tab-markets)$/);
    return first.attributes.identifier === 'tab-markets';
  }

  relaunch(): Promise<void> {
    this.relaunched = true;
    return device.launchApp({ ...LAUNCH, newInstance: true });
  }

  async close(): Promise<void> {
    if (this.offline) await this.setOffline(false);
    if (this.launched) await device.terminateApp();
  }

  async tap(target: Target, { force = false } = {}): Promise<void> {
    const control = await this.reach(target);
    if (!force) await this.expectEnabled(target);
    await control.tap();
  }

  async hold(target: Target, ms = HOLD_MS): Promise<void> {
    await (await this.reach(target)).longPress(ms);
  }

  async type(target: Target, text: string): Promise<void> {
    await (await this.reach(target)).replaceText(text);
  }

  async submit(target: Target): Promise<void> {
    await (await findOne(target)).element.tapReturnKey();
  }

  async swipe(target: Target, direction: Direction): Promise<void> {
    await (await this.reach(target)).swipe(direction, 'fast');
  }

  flingAndCatch(): Promise<void> {
    throw new BrowserOnly('It needs a touch in the middle of a fling.');
  }

  async drag(target: Target, to: Target | Offset, { holdMs = 0 } = {}): Promise<void> {
    if (isOffset(to)) throw new BrowserOnly('It needs a drag by a distance.');
    const end = await findOne(to);
    await (await this.reach(target)).longPressAndDrag(holdMs, 0.5, 0.5, end.element, 0.5, 0.5, 'slow', 0);
  }

  async scroll(target: Target, dy: number): Promise<void> {
    await (await this.reach(target)).scroll(Math.abs(dy), dy > 0 ? 'down' : 'up', 0.5, 0.5);
  }

  async back(): Promise<void> {
    if (device.getPlatform() === 'ios') return this.tap({ id: 'back', index: -1 });
    this.gestures++;
    await device.pressBack();
  }

  expectText(target: Target, text: string | RegExp): Promise<void> {
    return this.expect(target, async (found) => assertHas(await textOf(found), text));
  }

  expectLabel(target: Target, label: string | RegExp): Promise<void> {
    return this.expect(target, ({ attributes }) => assertHas(attributes.label, label));
  }

  expectValue(target: Target, value: string): Promise<void> {
    return this.expect(target, ({ attributes }) => assert.equal(attributes.text ?? '', value));
  }

  expectVisible(target: Target): Promise<void> {
    return eventually(async () => assert.notEqual((await findAll(target)).length, 0));
  }

  async expectInView(target: Target): Promise<void> {
    await findOne(target);
  }

  expectGone(target: Target): Promise<void> {
    return this.expectCount(target, 0);
  }

  expectDisabled(target: Target): Promise<void> {
    return this.expect(target, ({ attributes }) => assert.equal(attributes.enabled, false));
  }

  expectEnabled(target: Target): Promise<void> {
    return this.expect(target, ({ attributes }) => assert.equal(attributes.enabled, true));
  }

  expectChosen(target: Target, chosen: boolean): Promise<void> {
    return this.expect(target, (found) => expect(found.element).toHaveToggleValue(chosen));
  }

  expectCount(target: Target, count: number): Promise<void> {
    return eventually(async () => assert.equal((await findAll(target)).length, count));
  }

  async readTexts(target: Target): Promise<string[]> {
    const texts = [];
    // Detox takes one command at a time.
    for (const found of await findAll(target)) texts.push(await textOf(found));
    return texts;
  }

  setOffline(offline: boolean): Promise<void> {
    if (device.getPlatform() === 'ios') return browserOnly('flight mode, which a simulator lacks')();
    this.offline = offline;
    execFileSync('adb', [
      '-s',
      device.id,
      'shell',
      'cmd',
      'connectivity',
      'airplane-mode',
      offline ? 'enable' : 'disable',
    ]);
    return Promise.resolve();
  }

  background(): Promise<void> {
    return device.sendToHome();
  }

  foreground(): Promise<void> {
    return device.launchApp({ newInstance: false });
  }

  /** Detox 20 gives the file's path, which its old typings do not say. */
  screenshot(name: string): Promise<string> {
    return device.takeScreenshot(name) as Promise<unknown> as Promise<string>;
  }

  private async reach(target: Target): Promise<Detox.DetoxAny> {
    this.gestures++;
    await scrollTo(target);
    const { element } = await findOne(target);
    await setTimeout(LOOK_MS);
    return element;
  }

  private async expect(target: Target, check: (found: Found) => unknown): Promise<void> {
    await findOne(target, check);
  }
}
