import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import type { Driver } from './driver.ts';

export const PATIENCE_MS = 20_000;

export type Tab = 'markets' | 'recent' | 'cash-out' | 'unmatched' | 'scores';

export interface SignInFields {
  username?: string;
  password?: string;
  appKey?: string;
}

/** Waits until an assertion holds, for what is not on screen: the exchange's bets or its request log. */
export async function eventually<T>(assertion: () => T | Promise<T>): Promise<T> {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(25);
    }
  }
}

/** Launches the app if need be, fills in the form and sends it, whatever comes of that. */
export async function submitSignIn(app: Driver, fields: SignInFields = {}): Promise<void> {
  await app.launch();
  await app.type('sign-in-username', fields.username ?? 'demo');
  await app.type('sign-in-password', fields.password ?? 'demo');
  await app.type('sign-in-app-key', fields.appKey ?? 'acceptance-key-1');
  await app.tap('sign-in-submit');
}

export async function signIn(app: Driver, fields?: SignInFields): Promise<void> {
  if (app.connectToHost) return app.connectToHost(fields);
  if (await app.resumedSession?.()) return;
  await submitSignIn(app, fields);
  await app.expectGone('sign-in-submit');
}

export async function startPracticeOnly(app: Driver): Promise<void> {
  await app.launch();
  await app.tap('practice-only');
  await app.expectVisible('tab-markets');
}

export function openTab(app: Driver, tab: Tab): Promise<void> {
  return app.tap(`tab-${tab}`);
}

export function openSettings(app: Driver): Promise<void> {
  return app.tap('open-settings');
}

/** From Settings. */
export async function setLimit(app: Driver, limit: string, amount: string): Promise<void> {
  await app.tap(limit);
  await app.type('limit-amount', amount);
  await app.tap('limit-save');
  await app.expectGone('limit-save');
}

/** From a list that shows the market. */
export function openMarket(app: Driver, { marketId }: { marketId: string }): Promise<void> {
  return app.tap(`market-row-${marketId}`);
}

/** Fails if the action takes more gestures than promised. */
export async function within(app: Driver, most: number, action: () => Promise<unknown>): Promise<void> {
  const before = app.gestures;
  await action();
  assert.ok(app.gestures - before <= most, `It took ${app.gestures - before} gestures.`);
}
