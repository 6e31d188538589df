import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { SPORT } from '@greenbook/domain';
import { groupBy } from 'remeda';
import { HOLD_MS } from '../acceptance/driver.ts';
import { oneClickOn, showLadder } from '../acceptance/market-steps.ts';
import { type BrowserDriver, DIRECTIONS } from '../acceptance/playwright/browser-driver.ts';
import { hurry } from '../acceptance/playwright/touch-clock.ts';
import { betElsewhere } from '../acceptance/position-steps.ts';
import type { World } from '../acceptance/scenario.ts';
import { openMarket, signIn } from '../acceptance/steps.ts';
import { Dice } from '../soak/dice.ts';
import { type Asked, askedBySwipe, askedByTap, covers, ORDER_CALLS, sentBy } from './asked.ts';
import { WanderingMarkets } from './markets.ts';
import { type Seen, type Survey, survey } from './survey.ts';

export interface Outing {
  seed: number;
  gestures: number;
  /** Makes every touch seem to come after a look, which leaves the touch rule nothing to refuse. */
  withoutRule?: boolean;
}

/** These arm a stop or a rule, move the rows or leave the screens under test. Only a stray touch can reach them. */
const NEVER_MEANT =
  /^(open-(settings|rules|betfair|strateg.*)|slip-(offset|stop|mode)|tactic|stake-(net|half)|set-stop|ladder-(top|bottom)-mine|follow|new-filter|rule-)/;
/** Most gestures go where money moves. */
const FAVOURED =
  /^(ladder-(back|lay|mine)|grid-|slip-confirm|unmatched-cancel-|market-row|tab-(unmatched|cash-out)|dutch-(all|place|preset))/;
const CHANGES = {
  stake: /^stake-|-preset-/,
  oneClick: /^ladder-one-click$/,
  tactic: /^tactic/,
  mode: /^practice-mode$/,
};
const SCREENS = [
  [390, 844],
  [320, 568],
  [390, 844],
  [667, 375],
] as const;
/** A close makes several calls, one after another. */
const ASKED_FOR_MS = 2500;

class Monkey {
  readonly counts = { bet: 0, cancel: 0, move: 0, change: 0 };
  readonly diary: string[] = [];
  private asked: (Asked & { until: number })[] = [];
  private judged = 0;
  private known: Partial<Survey['settings']> = {};
  private readonly world: World & { app: BrowserDriver };
  private readonly dice: Dice;
  private readonly outing: Outing;

  constructor(world: World & { app: BrowserDriver }, dice: Dice, outing: Outing) {
    [this.world, this.dice, this.outing] = [world, dice, outing];
  }

  /** Looks at the screen, and fails on whatever has happened unasked. */
  async look(): Promise<Survey> {
    const { app, exchange } = this.world;
    const lookedAt = Date.now();
    const seen = await survey(app.page, this.dice.int(30, 70) / 100, this.dice.int(30, 70) / 100);
    const requests = exchange.requests(...Object.keys(ORDER_CALLS));
    for (const sent of requests.slice(this.judged).flatMap((request) => sentBy(request, exchange))) {
      const asked = this.asked.find((each) => covers(each, sent));
      assert.ok(asked, `Nobody asked for ${JSON.stringify(sent)}`);
      asked.most--;
      this.counts[sent.what]++;
    }
    this.judged = requests.length;
    this.asked = this.asked.filter(({ until }) => until > lookedAt);
    for (const name of Object.keys(CHANGES) as (keyof typeof CHANGES)[]) {
      const [was, is] = [this.known[name], seen.settings[name]];
      assert.ok(
        was === undefined || is === undefined || was === is,
        `Nobody asked for ${name} to go from ${was} to ${is}`,
      );
      this.known[name] = is ?? was;
    }
    assert.deepEqual(app.faults, []);
    return seen;
  }

  async act(seen: Survey): Promise<void> {
    const { dice } = this;
    const { finger, page } = this.world.app;
    const kind = dice.int(1, 100);
    const back = kind <= 4 && seen.controls.find(({ id }) => id === 'back' || id === 'sheet-close');
    const control = back || this.choose(seen.controls);
    if (!control || (kind <= 6 && !back)) {
      this.diary.push('Escape');
      return page.keyboard.press('Escape');
    }
    const way = DIRECTIONS[dice.pick(['left', 'right', 'up', 'down'])];
    const gapMs = dice.int(120, 200);
    const drags = control.id.startsWith('ladder-mine-') && kind > 50;
    const gesture = drags || kind > 88 ? 'swipe' : kind > 85 ? 'hold' : kind % 2 === 0 ? 'double tap' : 'tap';
    const asked =
      gesture === 'swipe'
        ? askedBySwipe(control, way[0] < 0)
        : askedByTap(control, seen, gesture === 'double tap' ? 2 : 1);
    this.diary.push(
      `${gesture} ${control.id} "${control.says.slice(0, 40)}" at ${Math.round(control.x)},${Math.round(control.y)}`,
    );

    if (gesture === 'double tap') {
      await hurry(page, [false, !this.outing.withoutRule]);
      await finger.tapEach([control, { x: control.x + dice.int(-3, 3), y: control.y + dice.int(-3, 3) }], gapMs);
    } else {
      await finger.down(control);
      if (gesture === 'hold') await finger.rest(HOLD_MS);
      if (drags) {
        await finger.move({ dy: dice.pick([-1, 1]) * dice.int(40, 90) }, 4);
        await finger.rest(gapMs);
      } else if (gesture === 'swipe') await finger.move({ dx: way[0] * gapMs, dy: way[1] * gapMs }, dice.int(3, 8));
      await finger.up();
    }
    this.asked.push(...asked.map((each) => ({ ...each, until: Date.now() + ASKED_FOR_MS })));
    for (const [name, changedBy] of Object.entries(CHANGES)) {
      if (gesture !== 'swipe' && changedBy.test(control.id)) this.known[name as keyof typeof CHANGES] = undefined;
    }
  }

  /** A kind of control first, or the ladder's many cells would leave nothing for the rest. */
  private choose(controls: Seen[]): Seen | undefined {
    const meant = controls.filter(({ id }) => id !== '' && !NEVER_MEANT.test(id));
    const favoured = meant.filter(({ id }) => FAVOURED.test(id));
    const from = favoured.length > 0 && this.dice.chance(55) ? favoured : meant;
    return this.dice.pick(this.dice.pick(Object.values(groupBy(from, ({ id }) => id.replace(/[\d].*/, '')))) ?? []);
  }
}

/** The monkey reads labels, and without a GPU the browser spends more on showing the canvases than the app does on anything. */
function showNoPixels(): void {
  for (const draw of [
    'drawArrays',
    'drawArraysInstanced',
    'drawElements',
    'drawElementsInstanced',
    'drawRangeElements',
    'clear',
  ] as const) {
    WebGL2RenderingContext.prototype[draw] = () => undefined;
  }
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('canvas { visibility: hidden }');
  document.adoptedStyleSheets.push(sheet);
}

/** Gives how many bets, cancels and moves it asked for and saw arrive. */
export async function runMonkey(world: World & { app: BrowserDriver }, outing: Outing): Promise<Monkey['counts']> {
  const { app, exchange } = world;
  const dice = new Dice(outing.seed);
  const markets = new WanderingMarkets(world.markets, new Dice(outing.seed));
  exchange.paper.setBalance(10_000_000);
  const [width, height] = SCREENS[outing.seed % SCREENS.length] ?? SCREENS[0];
  await app.setViewport(width, height);
  await app.page.addInitScript(showNoPixels);
  await signIn(app);
  await app.tap(`sport-${SPORT.horseRacing}`);
  await openMarket(app, markets.race);
  await showLadder(app);
  if (dice.chance(60)) await oneClickOn(app);
  // Something to cancel and to move from the start.
  for (const price of [310, 315, 320, 400, 500]) await betElsewhere(exchange, markets.race, 0, 'BACK', 200, price);

  const goesOffAt = dice.int(0, 2 * outing.gestures);
  const monkey = new Monkey(world, dice, outing);
  try {
    for (let done = 0; done < outing.gestures; done++) {
      const seen = await monkey.look();
      if (done === goesOffAt) markets.race.turnInPlay();
      markets.move();
      await monkey.act(seen);
    }
    await setTimeout(500);
    await monkey.look();
  } catch (error) {
    const last = monkey.diary.slice(-8).join('\n  ');
    throw new Error(`${(error as Error).message}\nAfter ${monkey.diary.length} gestures, ending:\n  ${last}`, {
      cause: error,
    });
  }
  return monkey.counts;
}
