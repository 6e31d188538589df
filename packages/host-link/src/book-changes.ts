import {
  emptyMarketBook,
  emptyRunnerBook,
  type Levels,
  type MarketBook,
  type Price,
  type RunnerBook,
} from '@greenbook/domain';
import { clone, isDeepEqual, pick } from 'remeda';

/** A ladder's place in this list is its number on the link. */
const LADDERS = ['availableToBack', 'availableToLay', 'virtualToBack', 'virtualToLay', 'traded'] as const;
const HIGHEST_FIRST = [true, false, true, false, false];
const TRADED = 4;
const LAST_TRADED = 5;
/** A change's first number is the runner's index times this, plus the ladder's number. */
const STRIDE = 6;

// Read from the domain, so that a field added there crosses the link too.
const fieldsOf = <T extends object>(empty: T, leftOut: (keyof T)[]): (keyof T)[] =>
  (Object.keys(empty) as (keyof T)[]).filter((field) => !leftOut.includes(field));
const MARKET_FIELDS = fieldsOf(emptyMarketBook(''), ['runners', 'revision']);
const RUNNER_FIELDS = fieldsOf(emptyRunnerBook({ selectionId: 0, handicap: 0 }), ['revision']);

/** Null stands for a field that no longer has a value. */
type Fields = Record<string, unknown>;

export type BookChange =
  /** The runner and ladder, then pairs: a price as a step from the pair before, and its size. */
  number[] | { image: MarketBook | null } | { market: Fields } | { runner: number; set: Fields };

/** A plain copy, without whatever else the feed keeps on its books. */
function copyBook(book: MarketBook): MarketBook {
  const runners = book.runners.map((runner) => {
    const ladders = LADDERS.map((ladder) => [ladder, pick(runner[ladder], ['prices', 'sizes'])]);
    return { ...pick(runner, RUNNER_FIELDS), ...Object.fromEntries(ladders), revision: runner.revision } as RunnerBook;
  });
  return clone({ ...pick(book, MARKET_FIELDS), runners, revision: book.revision } as MarketBook);
}

function ladderChange(head: number, held: Levels, now: Levels, highestFirst: boolean): number[] | undefined {
  const change = [head];
  let last = 0;
  for (let i = 0, j = 0; i < held.prices.length || j < now.prices.length; ) {
    const [was, is] = [held.prices[i], now.prices[j]];
    const gone = is === undefined || (was !== undefined && (highestFirst ? was > is : was < is));
    const price = (gone ? was : is) as Price;
    const size = gone ? 0 : (now.sizes[j++] as number);
    const sizeBefore = was === price ? held.sizes[i++] : 0;
    if (size === sizeBefore) continue;
    change.push(price - last, size);
    last = price;
  }
  return change.length > 1 ? change : undefined;
}

/** Gives the rise in the ladder's total. */
function changeLadder({ prices, sizes }: Levels, change: number[], highestFirst: boolean): number {
  let rise = 0;
  for (let at = 1, price = 0, i = 0; at < change.length; at += 2) {
    price += change[at] as number;
    const size = change[at + 1] as number;
    while (i < prices.length && (highestFirst ? (prices[i] as Price) > price : (prices[i] as Price) < price)) i++;
    const held = prices[i] === price ? 1 : 0;
    rise += size - (held ? (sizes[i] as number) : 0);
    prices.splice(i, held, ...(size === 0 ? [] : [price]));
    sizes.splice(i, held, ...(size === 0 ? [] : [size]));
  }
  return rise;
}

function setFields(target: object, fields: Fields): void {
  for (const [field, value] of Object.entries(fields)) (target as Fields)[field] = clone(value) ?? undefined;
}

function isLadder(field: PropertyKey): boolean {
  return (LADDERS as readonly PropertyKey[]).includes(field);
}

function differingFields<T>(held: T, now: T, fields: (keyof T)[]): Fields | undefined {
  const plain = (field: keyof T): unknown =>
    isLadder(field) ? pick(now[field] as Levels, ['prices', 'sizes']) : now[field];
  const differing = fields.filter((field) => !isDeepEqual(held[field] as object, plain(field) as object));
  return differing.length > 0 ? Object.fromEntries(differing.map((field) => [field, plain(field) ?? null])) : undefined;
}

/** Changes the book in place, and gives it or its replacement. What changed takes `revision`. */
export function applyBookChange(
  book: MarketBook | undefined,
  change: BookChange,
  revision: number,
): MarketBook | undefined {
  if ('image' in change) {
    const { image } = change;
    return image ? { ...image, revision, runners: image.runners.map((each) => ({ ...each, revision })) } : undefined;
  }
  if (!book) return undefined;
  book.revision = revision;
  if ('market' in change) {
    setFields(book, change.market);
    return book;
  }
  const head = Array.isArray(change) ? (change[0] as number) : change.runner * STRIDE;
  const runner = book.runners[Math.floor(head / STRIDE)] as RunnerBook;
  const part = head % STRIDE;
  runner.revision = revision;
  if (!Array.isArray(change)) setFields(runner, change.set);
  else if (part === LAST_TRADED) runner.lastTraded = change[1];
  else {
    const rise = changeLadder(runner[LADDERS[part] as 'traded'], change, HIGHEST_FIRST[part] as boolean);
    if (part === TRADED) for (const whole of [runner, book]) whole.totalMatched += rise;
  }
  return book;
}

/** What a device holds of one market, and the changes that bring it up to date. */
export class SentBook {
  private held: MarketBook | undefined;
  private source: MarketBook | undefined;

  catchUp(book: MarketBook | undefined): BookChange[] {
    const { held, source } = this;
    this.source = book;
    if (!book || !held || !hasSameRunners(held, book)) {
      if (!book && !held) return [];
      this.held = book && copyBook(book);
      return [{ image: book ? copyBook(book) : null }];
    }
    if (book === source && book.revision === held.revision) return [];

    // Each change is applied as the device will apply it, so whatever still differs afterwards is sent whole.
    const changes: BookChange[] = [];
    const add = (change: BookChange | undefined): void => {
      if (change && changes.push(change)) applyBookChange(held, change, 0);
    };
    book.runners.forEach((runner, index) => {
      const sent = held.runners[index] as RunnerBook;
      if (book === source && runner.revision === sent.revision) return;
      LADDERS.forEach((ladder, part) => {
        add(ladderChange(index * STRIDE + part, sent[ladder], runner[ladder], HIGHEST_FIRST[part] as boolean));
      });
      const { lastTraded } = runner;
      if (lastTraded !== undefined && lastTraded !== sent.lastTraded) add([index * STRIDE + LAST_TRADED, lastTraded]);
      const set = differingFields(sent, runner, RUNNER_FIELDS);
      add(set && { runner: index, set });
      sent.revision = runner.revision;
    });
    const market = differingFields(held, book, MARKET_FIELDS);
    add(market && { market });
    held.revision = book.revision;
    return changes;
  }
}

function hasSameRunners(a: MarketBook, b: MarketBook): boolean {
  return a.runners.length === b.runners.length && a.runners.every(({ key }, index) => key === b.runners[index]?.key);
}
