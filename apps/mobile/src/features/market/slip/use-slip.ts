import {
  expectedStartingPrice,
  findRunner,
  type Market,
  type Money,
  type Side,
  type Stake,
  type StakingMode,
  stakeAtStartingPrice,
  stakeFor,
} from '@greenbook/domain';
import { type BetIntent, type Leg, type OrderOptions, orderOptions } from '@greenbook/engine';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type UseFormReturn, useForm, useWatch } from 'react-hook-form';
import { useAppSelector } from '../../../state/store.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useBook } from '../../../trading/prices/use-book.ts';
import { type BetOptions, optionsOf, useTactic } from '../../../trading/staking/tactics.ts';
import { useStake } from '../../../trading/staking/use-stake.ts';
import type { Ticket } from '../ticket.ts';
import { useDefinition, useMarketState } from '../use-market-state.ts';
import { type SlipText, type SlipValues, slipSchema } from './slip-form.ts';

/** All that is chosen rather than typed. */
export interface Choices extends Omit<BetOptions, 'exits'> {
  side: Side;
  price: number;
  priceValid: boolean;
  atStartingPrice: Leg['atStartingPrice'];
  mode: StakingMode;
  trailing: boolean;
}

export interface Slip {
  form: UseFormReturn<SlipText, unknown, SlipValues>;
  choices: Choices;
  choose(change: Partial<Choices>): void;
  allowed: OrderOptions;
  inPlay: boolean;
  /** Undefined while a field cannot be read. A starting-price bet has `bspLiability`, and its `stake` is as projected. */
  bet: { intent: BetIntent & BetOptions; stake: Stake; bspLiability?: Money } | undefined;
}

export function useSlipForm(market: Market, ticket: Ticket): Slip['form'] {
  const { format } = useDesk();
  const { delayed } = useMarketState(market);
  const { exits } = optionsOf(useTactic(market));
  const { sizing: preset } = useStake(market);
  return useForm<SlipText, unknown, SlipValues>({
    resolver: zodResolver(slipSchema),
    mode: 'onChange',
    defaultValues: {
      stake: format.plain((ticket.sizing ?? preset).amount),
      offset: String(exits.offsetTicks),
      stop: String(delayed ? 0 : exits.stopTicks),
    },
  });
}

export function useSlip(market: Market, ticket: Ticket, form: Slip['form']): Slip {
  const { marketId, kind } = market;
  const { inPlay } = useMarketState(market);
  const { book } = useDefinition(marketId);
  const balance = useAppSelector(({ trading }) => trading.funds?.available ?? 0);
  const defaults = optionsOf(useTactic(market));
  const { sizing: preset } = useStake(market);
  const usual = ticket.sizing ?? preset;

  const [chosen, setChosen] = useState<Choices>({
    side: ticket.side,
    price: ticket.price,
    priceValid: true,
    atStartingPrice: undefined,
    mode: usual.mode,
    trailing: defaults.exits.trailing,
    persistence: defaults.persistence,
    fillOrKill: defaults.fillOrKill,
  });

  const allowed = orderOptions(market, { inPlay });
  const { fillOrKill } = chosen;
  const persistence = !fillOrKill && allowed.persistences.includes(chosen.persistence) ? chosen.persistence : 'LAPSE';
  const choices = { ...chosen, persistence };
  const slip = {
    form,
    choices,
    allowed,
    inPlay,
    choose: (change: Partial<Choices>) => setChosen((old) => ({ ...old, ...change })),
  };

  const projected = useBook(marketId, (live) => {
    const runner = chosen.atStartingPrice && live && findRunner(live, ticket.runner);
    return runner && expectedStartingPrice(runner, chosen.side);
  });

  const typed = slipSchema.safeParse(useWatch({ control: form.control })).data;
  if (!typed || !(chosen.priceValid || chosen.atStartingPrice === 'any')) return { ...slip, bet: undefined };
  const { side, price, mode, trailing, atStartingPrice } = chosen;
  const sizing = { mode, amount: typed.stake };
  const intent = {
    marketId,
    marketVersion: book?.version ?? ticket.version,
    origin: 'slip' as const,
    legs: [{ ...ticket.runner, side, price, sizing, ...(atStartingPrice && { atStartingPrice }) }],
    exits: { offsetTicks: typed.offset, stopTicks: typed.stop, trailing, greened: defaults.exits.greened },
    persistence,
    fillOrKill,
  };
  if (atStartingPrice) {
    const bspLiability = stakeFor(sizing, { kind, side: 'BACK', price }, balance);
    const expected = projected ?? price;
    const stake = {
      ...ticket.runner,
      side,
      price: expected,
      size: stakeAtStartingPrice(side, bspLiability, 0, expected),
    };
    return { ...slip, bet: { intent, stake, bspLiability } };
  }
  const stake = { ...ticket.runner, side, price, size: stakeFor(sizing, { kind, side, price }, balance) };
  return { ...slip, bet: { intent, stake } };
}
