import { positionOf } from '@greenbook/domain';
import { sumBy, unique } from 'remeda';
import type { Reason } from '../api/state.ts';
import { type BetRecord, totalMatched } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { ClosingBet } from '../closing/closer.ts';
import { describeProfit, describeProviso, explain } from '../explain.ts';
import type { Directory } from '../markets/directory.ts';
import { describeReason } from '../markets/reason.ts';
import type { Context } from '../runtime/context.ts';

export interface Subject {
  id: string;
  marketId: string;
  type: 'stop' | 'rule';
  /** As in "The stop on Arsenal (Arsenal v Spurs, Match Odds)". */
  name: string;
  /** Its trigger was passed while the engine was not watching. */
  late?: boolean;
}

interface TriggerNewsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
}

/** The alerts of stops and rules. Each gives the present state and, once it is over, the result. */
export class TriggerNews {
  private readonly parts: TriggerNewsParts;

  constructor(parts: TriggerNewsParts) {
    this.parts = parts;
  }

  waiting(subject: Subject, reason: Reason): void {
    this.follow(subject, 'Waiting', `is waiting: ${describeReason(reason)}. The position is still open.`);
  }

  endWait({ id }: Subject): void {
    this.parts.context.alerts.end(`${id} Waiting`);
  }

  firing(subject: Subject, bets: ClosingBet[]): void {
    const { context } = this.parts;
    const late = subject.late && !context.alerts.on(`${subject.id} Fired`);
    const prices = unique(bets.map((bet) => context.ports.format.price(bet.deepestPrice))).join(' and ');
    const when = late ? ' late, since its trigger was passed while the app was away,' : ',';
    this.follow(subject, 'Fired', `fired${when} and is closing at ${prices}.`, late ? 'Stop fired late' : undefined);
  }

  stillOpen(subject: Subject, orderRefs: string[], refusal: string | undefined): void {
    const { context } = this.parts;
    const last = this.betsOf(orderRefs.slice(-1)).at(-1);
    const waits = subject.type === 'rule' && last && last.sizeRemaining > 0;
    const why = waits
      ? `Its bet is waiting at ${context.ports.format.price(last.price)}.`
      : `${refusal ?? (last?.errorCode ? explain(last.errorCode) : 'There was not enough money within its slippage limit.')} It stays armed and will try again.`;
    const news = `has not closed, and the position is still open. ${why}`;
    this.follow(subject, 'Unfilled', news);
    if (context.alerts.on(`${subject.id} Fired`)) this.follow(subject, 'Fired', `fired, but ${news}`);
  }

  /** `finished` has nothing left to close. Otherwise it is no longer due, and is armed again. */
  ended(subject: Subject, orderRefs: string[], finished: boolean): void {
    const { context, blotter, directory } = this.parts;
    const { alerts, ports } = context;
    const { id, marketId, name } = subject;
    const bets = this.betsOf(orderRefs);
    const matched = totalMatched(bets);
    const oneRunner = unique(bets.map(({ selectionId }) => selectionId)).length === 1;
    const price = sumBy(bets, (bet) => bet.sizeMatched * bet.averagePriceMatched) / matched;
    const at = matched > 0 && oneRunner ? `, and matched at ${ports.format.price(Math.round(price))}` : '';
    const position = positionOf(directory.shape(marketId), blotter.projected(marketId));
    const rest = finished ? '' : ' It is no longer due, and what is open stays guarded by it.';
    const result = `${name} fired${at}.${rest} The market's worst result is ${describeProfit(position.ifStands.worst, ports.format)}${describeProviso(position, ports.format)}.`;
    const hadWarned = alerts.on(`${id} Unfilled`) !== undefined;
    alerts.end(`${id} Unfilled`);
    alerts.end(`${id} Fired`, result);
    // The trader last heard that the position was open. A fill says so itself.
    if (hadWarned && finished && matched > 0 && bets.every(({ purpose }) => purpose === 'cashOut'))
      alerts.raise({ kind: 'matched', marketId, message: result, title: 'Position closed' });
  }

  private betsOf(orderRefs: string[]): BetRecord[] {
    return orderRefs.flatMap((orderRef) => this.parts.blotter.withOrderRef(orderRef));
  }

  private follow(subject: Subject, what: 'Waiting' | 'Fired' | 'Unfilled', news: string, title?: string): void {
    const { id, marketId, type, name } = subject;
    this.parts.context.alerts.follow(`${id} ${what}`, {
      kind: `${type}${what}`,
      marketId,
      title,
      message: `${name} ${news}`,
    });
  }
}
