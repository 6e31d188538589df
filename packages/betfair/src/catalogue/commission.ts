import type { Market } from '@greenbook/domain';
import { uniqueBy } from 'remeda';
import { z } from 'zod';
import type { BetfairLink } from '../link.ts';

/** A market is shown at its base rate rather than wait longer than this. */
const PATIENCE_MS = 1000;
const MARKETS_A_CALL = 50;

/** The exchange does not say whether 5% is 5 or 0.05. No account pays under half of one percent. */
const percent = z
  .number()
  .min(0)
  .max(100)
  .transform((rate) => (rate < 0.5 ? Math.round(rate * 10_000) / 100 : rate));

const appliedRates = z.array(z.object({ marketId: z.string(), commissionApplied: percent.optional() }));

function termsOf({ commissionPercent, discountAllowed }: Market): string {
  return `${commissionPercent} ${discountAllowed}`;
}

/** What the account really pays, which on a Rewards package is not the base rate. Markets on the same terms share it. */
export class CommissionRates {
  private readonly link: BetfairLink;
  private readonly byTerms = new Map<string, number>();

  constructor(link: BetfairLink) {
    this.link = link;
  }

  /** The exchange tells the rate only for an open market with odds. */
  async learn(markets: Market[]): Promise<(number | undefined)[]> {
    const unknown = markets.filter((market) => market.bettingType === 'ODDS' && !this.byTerms.has(termsOf(market)));
    const samples = uniqueBy(unknown, termsOf).slice(0, MARKETS_A_CALL);
    if (samples.length > 0) {
      const params = { marketIds: samples.map(({ marketId }) => marketId), netOfCommission: true };
      const rows = await this.link.read('orders', { method: 'listMarketProfitAndLoss', params, result: appliedRates });
      for (const sample of samples) {
        const rate = rows.find(({ marketId }) => marketId === sample.marketId)?.commissionApplied;
        if (rate !== undefined) this.byTerms.set(termsOf(sample), rate);
      }
    }
    return markets.map((market) => this.byTerms.get(termsOf(market)));
  }

  /** Never rejects: a market whose rate cannot be learnt keeps its base rate. `oddsBeside` finds a market to ask about. */
  async apply(markets: Market[], oddsBeside: (market: Market) => Promise<Market[]>): Promise<Market[]> {
    const unknown = markets.filter((market) => !this.byTerms.has(termsOf(market)));
    const learn = async (first: Market): Promise<unknown> =>
      this.learn(unknown.some(({ bettingType }) => bettingType === 'ODDS') ? unknown : await oddsBeside(first));
    const [first] = unknown;
    if (first) {
      await new Promise<void>((resolve) => {
        const cancel = this.link.parts.clock.after(PATIENCE_MS, resolve);
        void learn(first)
          .catch(() => undefined)
          .then(cancel)
          .then(resolve);
      });
    }
    return markets.map((market) => {
      const rate = this.byTerms.get(termsOf(market));
      // The exchange's figure has any discount in it already.
      return rate === undefined ? market : { ...market, commissionPercent: rate, discountAllowed: false };
    });
  }
}
