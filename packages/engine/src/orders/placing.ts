import { runnerKey } from '@greenbook/domain';
import type { FundsWatch } from '../account/funds.ts';
import type { BetIntent } from '../api/commands.ts';
import type { PlaceResult } from '../api/results.ts';
import type { Bet } from '../api/state.ts';
import type { NewBet } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Dutches } from '../closing/dutches.ts';
import type { Brackets } from '../exits/brackets.ts';
import { judgeBet } from '../gate/check-bet.ts';
import type { Trader } from '../gate/one-click.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Context } from '../runtime/context.ts';
import type { Cancelling } from './cancelling.ts';
import type { Sender } from './sender.ts';

const BOUNCE_MS = 300;

interface PlacingParts {
  context: Context;
  blotter: Blotter;
  conditions: Conditions;
  sender: Sender;
  cancelling: Cancelling;
  brackets: Brackets;
  dutches: Dutches;
  funds: FundsWatch;
  trader(): Trader;
}

function cellOf({ marketId, legs }: BetIntent): string {
  return `${marketId} ${legs.map((leg) => `${runnerKey(leg)} ${leg.side} ${leg.price}`).join()}`;
}

/** The trader's own bets, from the tap to the sender. */
export class Placing {
  private readonly parts: PlacingParts;
  private recentTaps: { cell: string; at: number }[] = [];

  constructor(parts: PlacingParts) {
    this.parts = parts;
  }

  place(intent: BetIntent): PlaceResult {
    const { context, conditions, sender, brackets, dutches, funds } = this.parts;
    const { marketId, marketVersion, origin } = intent;
    const cell = cellOf(intent);
    this.recentTaps = this.recentTaps.filter(({ at }) => context.now() - at < BOUNCE_MS);
    if (this.recentTaps.some((tap) => tap.cell === cell)) return { status: 'bounce' };
    const verdict = judgeBet(this.parts.trader(), conditions.prices(marketId), intent);
    // The trader may have paid money in since the balance was read.
    if (verdict.status === 'refused' && verdict.code === 'INSUFFICIENT_FUNDS') funds.outdate();
    if (verdict.status !== 'allowed') return verdict;

    this.recentTaps.push({ cell, at: context.now() });
    const { stakes, exits, persistence, fillOrKill, replaces } = verdict;
    // As a hedge it keeps the offset that it replaces from coming back.
    const purpose = replaces.length > 0 ? 'hedge' : origin === 'dutch' ? 'dutch' : 'entry';
    const bets = stakes.map(
      (stake): NewBet => ({ ...stake, id: context.ports.newId(), purpose, persistence, fillOrKill }),
    );
    if (exits && purpose !== 'hedge') for (const bet of bets) brackets.open(marketId, bet, exits);
    if (purpose === 'dutch') dutches.open(marketId, bets);
    const first = replaces.length > 0 ? this.makeWay(marketId, replaces) : undefined;
    sender.send(bets, { marketId, marketVersion, first });
    return { status: 'sent', ids: bets.map(({ id }) => id) };
  }

  /** The bet passed the gate as a close of the position on screen, so it goes only if that still stands. */
  private async makeWay(marketId: string, exits: Bet[]): Promise<string | undefined> {
    const { blotter, cancelling } = this.parts;
    const before = blotter.matched(marketId);
    if (!(await cancelling.withdraw(exits))) return 'CANCEL_FAILED';
    return blotter.matched(marketId) === before ? undefined : 'POSITION_CHANGED';
  }
}
