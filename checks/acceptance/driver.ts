/**
 * A testID, a pattern of testIDs, or visible text. Only what is on screen counts. Without `index`, a target that is
 * acted on must match once.
 */
export type Target = string | RegExp | FullTarget;

type FullTarget = ({ id: string | RegExp } | { text: string | RegExp }) & { within?: Target; index?: number };

export function describeTarget(target: Target): FullTarget {
  return typeof target === 'string' || target instanceof RegExp ? { id: target } : target;
}

export type Direction = 'left' | 'right' | 'up' | 'down';

/** In points: right and down are positive. */
export interface Offset {
  dx?: number;
  dy?: number;
}

export function isOffset(to: Target | Offset): to is Offset {
  return typeof to === 'object' && ('dx' in to || 'dy' in to);
}

export const IPHONE_SAFE_AREA = { top: 47, bottom: 34 };
export const IPHONE_SAFE_AREA_SIDEWAYS = { left: 47, right: 47, bottom: 21 };

export const HOLD_MS = 700;
/** A trader looks before touching. The app takes no touch on what has changed more lately than this. */
export const LOOK_MS = 400;

export interface PickedFile {
  name: string;
  content: string | Uint8Array;
}

/** One device with the app on it. Every action waits for its target, and every `expect` waits until it holds. */
export interface Driver {
  /** Does nothing if the app is running. */
  launch(): Promise<void>;
  /** Kills the app and starts it again with its storage kept. */
  relaunch(): Promise<void>;
  /** Whether a relaunch came back signed in, as a phone does from its keychain. */
  resumedSession?(): Promise<boolean>;
  /** Opens the app a second time beside the first, as a browser can, and gives what that one shows. */
  openBeside?(target: string): Promise<string>;
  /** Where a run goes through a host, pairing with it takes the place of signing in. */
  connectToHost?(account?: { username?: string; password?: string; appKey?: string }): Promise<void>;
  /** Leaves the app for a link, as from a mail. `relaunch` returns. */
  openUrl(url: string): Promise<void>;

  /** `force` touches a control even though it is disabled. */
  tap(target: Target, options?: { force?: boolean }): Promise<void>;
  /** Taps the first, and then each of the others `gapMs` later without looking, where it lay at the start. */
  tapQuickly(targets: Target[], gapMs?: number): Promise<void>;
  hold(target: Target, ms?: number): Promise<void>;
  /** Replaces the field's text. */
  type(target: Target, text: string): Promise<void>;
  /** Presses the keyboard's return key, and leaves the field. */
  submit(target: Target): Promise<void>;
  /** A quick flick, named for the way that the finger moves. */
  swipe(target: Target, direction: Direction): Promise<void>;
  /** A flick, and at once a tap where the finger left, which stops what it set gliding. */
  flingAndCatch(target: Target, direction: Direction): Promise<void>;
  /** Presses for `holdMs`, moves slowly, and lets go. */
  drag(target: Target, to: Target | Offset, options?: { holdMs?: number }): Promise<void>;
  /** Moves a list's content with no fling. Positive goes further down the list. */
  scroll(target: Target, dy: number): Promise<void>;
  touchDown(target: Target): Promise<void>;
  touchMove(by: Offset): Promise<void>;
  touchUp(): Promise<void>;
  back(): Promise<void>;
  /** How many taps, holds, swipes, drags and typed fields there have been. */
  readonly gestures: number;

  /** A string must be contained in the text. */
  expectText(target: Target, text: string | RegExp): Promise<void>;
  /** The same for what a screen reader says, which is all that a painted cell has. */
  expectLabel(target: Target, label: string | RegExp): Promise<void>;
  /** A text field's whole value. */
  expectValue(target: Target, value: string): Promise<void>;
  expectVisible(target: Target): Promise<void>;
  /** All of it shows, with no scrolling. */
  expectInView(target: Target): Promise<void>;
  /** The text of every match is on one line, with nothing cut off. */
  expectUncut(target: Target): Promise<void>;
  expectGone(target: Target): Promise<void>;
  expectDisabled(target: Target): Promise<void>;
  expectEnabled(target: Target): Promise<void>;
  /** Whether a switch, box, chip or segment is on. */
  expectChosen(target: Target, chosen: boolean): Promise<void>;
  expectCount(target: Target, count: number): Promise<void>;
  /** Fails on a serious or critical accessibility fault in what is on screen, in either theme. */
  expectAccessible(): Promise<void>;
  /** The text of every match, at once and in order. */
  readTexts(target: Target): Promise<string[]>;
  /** How many of the target's points show this `#rrggbb`, for what is painted and has no text. */
  countColor(target: Target, color: string): Promise<number>;

  setOffline(offline: boolean): Promise<void>;
  background(): Promise<void>;
  foreground(): Promise<void>;
  /** Taps the target and answers the file picker that it opens. */
  pickFile(target: Target, file: PickedFile): Promise<void>;
  /** Taps the target and reads the file that it saves or shares. */
  download(target: Target): Promise<{ name: string; text: string }>;
  setViewport(width: number, height: number, safeArea?: DeviceOptions['safeArea']): Promise<void>;
  setColorScheme(scheme: 'light' | 'dark'): Promise<void>;
  /** Moves this device's clock alone. The scenario must say `movesClock`. */
  advanceClock(ms: number): Promise<void>;
  /** Gives the file's path. */
  screenshot(name: string): Promise<string>;
}

export interface DeviceOptions {
  /** Lets the scenario move the device's clock. */
  movesClock?: boolean;
  /** With `movesClock`, the device's time at first. The generated day follows the clock, so this makes it the same in every run. */
  startsAt?: string;
  /** Really waits `LOOK_MS` before each touch, and leaves the page's clocks true, for a benchmark. */
  realTime?: boolean;
  /** The notch and the home bar, in points. */
  safeArea?: { top?: number; right?: number; bottom?: number; left?: number };
  /** Such as `de-DE`. The default is `en-GB`. */
  locale?: string;
  /** The default is `Europe/London`. */
  timeZone?: string;
  /** The reader's text size, such as 1.6. The default is 1. */
  textScale?: number;
}
