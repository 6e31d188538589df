import {
  asMatched,
  asUnmatched,
  CLASSIC,
  emptyMarketBook,
  emptyRunnerBook,
  fromDecimal,
  marketShape,
  stakeRules,
} from '../src/index.ts';

export const GBP = stakeRules('GBP');

export const levels = (offers = []) => ({
  prices: offers.map(([price]) => fromDecimal(price)),
  sizes: offers.map(([, size]) => fromDecimal(size)),
});

/** A market and its book. Runners are numbered from 1, and offers are [price, size] in decimals. */
export function marketOf(runners, fields = {}, bookFields = {}) {
  const named = runners.map((runner, i) => ({
    selectionId: runner.id ?? i + 1,
    handicap: runner.handicap ?? 0,
    name: runner.name ?? `Runner ${i + 1}`,
  }));
  const market = {
    kind: 'ODDS',
    bettingType: 'ODDS',
    marketType: 'WIN',
    sportId: '1',
    ladder: CLASSIC,
    commissionPercent: 5,
    discountAllowed: true,
    runners: named,
    ...fields,
  };
  const book = {
    ...emptyMarketBook('1.1'),
    status: 'OPEN',
    runners: runners.map((runner, i) => ({
      ...emptyRunnerBook(named[i]),
      status: runner.status ?? 'ACTIVE',
      availableToBack: levels(runner.back),
      availableToLay: levels(runner.lay),
      virtualToBack: levels(runner.virtualBack),
      virtualToLay: levels(runner.virtualLay),
    })),
    ...bookFields,
  };
  return { market, book, shape: marketShape(market, book), rules: GBP };
}

export const LINE = {
  kind: 'LINE',
  bettingType: 'LINE',
  ladder: { type: 'LINE_RANGE', min: 50, max: 99_950, interval: 100 },
};
export const HANDICAP = {
  kind: 'HANDICAP',
  bettingType: 'ASIAN_HANDICAP_DOUBLE_LINE',
  marketType: 'ASIAN_HANDICAP',
  ladder: { type: 'FINEST' },
};

export const id = (selectionId, handicap = 0) => ({ selectionId, handicap });
export const stake = (side, runner, size, price, handicap = 0) => ({
  ...id(runner, handicap),
  side,
  size: fromDecimal(size),
  price: fromDecimal(price),
});
export const back = (...terms) => asMatched(stake('BACK', ...terms));
export const lay = (...terms) => asMatched(stake('LAY', ...terms));
export const resting = (...terms) => asUnmatched(stake(...terms));

export const told = (legs) =>
  legs.map((leg) => `${leg.side} ${leg.selectionId}: ${leg.size / 100} @ ${leg.price / 100}`);
export const profits = (position) => position.runners.map((runner) => runner.profit);
export const bands = (position) => position.bands.map(({ from, to, profit }) => [from, to, profit]);
