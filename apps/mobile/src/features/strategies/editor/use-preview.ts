import type { Market } from '@greenbook/domain';
import {
  type AmountFormat,
  type Decision,
  evaluate,
  firingText,
  MarketPast,
  type Situation,
  type Strategy,
  tradesMarket,
  waitText,
} from '@greenbook/strategy';
import { useEffect, useState } from 'react';
import { isDeepEqual } from 'remeda';
import { useOnScreen } from '../../../state/use-on-screen.ts';
import { useDesk } from '../../../trading/desk.ts';

export interface RulePreview {
  fires: boolean;
  text: string;
}

const EVERY_MS = 500;
const FIRINGS_SHOWN = 2;

function describe(
  strategy: Strategy,
  rule: number,
  { firings, wait }: Decision,
  at: Situation,
  format: AmountFormat,
): string {
  if (wait) return waitText(strategy, rule, wait, at, format);
  const shown = firings
    .slice(0, FIRINGS_SHOWN)
    .map((each) => `It would ${firingText(strategy, rule, each, at, format)}`);
  const more = firings.length - shown.length;
  return [...shown, ...(more > 0 ? [`And ${more} more like it.`] : [])].join(' ');
}

/** What each rule would do in the market now, had the strategy just been started. The market must be watched. */
export function usePreview(strategy: Strategy | undefined, market: Market | undefined): RulePreview[] | undefined {
  const { feed, engine, account, format } = useDesk();
  const onScreen = useOnScreen();
  const [shown, setShown] = useState<{ of: Strategy; rules: RulePreview[] }>();

  useEffect(() => {
    if (!strategy || !market || !onScreen || !tradesMarket(strategy, market)) return undefined;
    const { marketId } = market;
    const past = new MarketPast(strategy);
    const anyTime: Strategy = {
      ...strategy,
      rules: strategy.rules.map((rule) => ({ ...rule, when: { type: 'anyTime' } })),
    };

    function preview(of: Strategy, open: Market): RulePreview[] {
      const book = feed.book(marketId);
      if (!book) return of.rules.map(() => ({ fires: false, text: 'Waiting for prices.' }));
      const { trading, funds } = engine.state();
      const at: Situation = {
        ...{ market: open, book, past, now: feed.timeOfDay(), offers: of.offers, bets: [], fired: [] },
        resting: trading[marketId]?.unmatched ?? [],
        stakeRules: account.stakeRules,
        balance: funds?.available,
      };
      past.observe(at);
      const ifDue = evaluate(anyTime, at);
      return evaluate(of, at).map((decision, rule) => {
        const text = describe(of, rule, decision, at, format);
        const later = decision.wait?.for === 'window' && !book.inPlay && ifDue[rule]?.firings && ifDue[rule];
        return {
          fires: !decision.wait,
          text: later ? `${text} At these prices: ${describe(of, rule, later, at, format)}` : text,
        };
      });
    }

    const update = (): void => {
      const rules = preview(strategy, market);
      setShown((before) =>
        before?.of === strategy && isDeepEqual(before.rules, rules) ? before : { of: strategy, rules },
      );
    };
    const timers = [setTimeout(update, 0), setInterval(update, EVERY_MS)] as const;
    return () => {
      clearTimeout(timers[0]);
      clearInterval(timers[1]);
    };
  }, [strategy, market, onScreen, feed, engine, account, format]);

  return shown?.of === strategy ? shown?.rules : undefined;
}
