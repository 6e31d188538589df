import type { Money } from '@greenbook/domain';

/** The trader's settings that the engine obeys. */
export interface Policy {
  /** `profit` lays lower after a back. `higherLay` lays higher after a back, and backs lower after a lay. */
  offsetDirection: 'profit' | 'higherLay';
  /** The offset's stake: the matched stake, or the one that levels the profit. */
  offsetStake: 'equal' | 'greened';
  /** A one-click bet opens the slip when it risks more than this many minimum stakes. */
  oneClickMaxRiskMultiple: number;
  oneClickMaxTicksThrough: number;
  stopMaxSpreadTicks: number;
  stopPauseAfterSuspensionMs: number;
  stopAlertAfterWaitingMs: number;
  stopSlippageTicks: number;
  stopMaxRepricings: number;
  cashOutSlippageTicks: number;
  /** Each race that is traded here is cashed out this long before the off. 0 for never. */
  greenRacesSeconds: number;
  /** The most that one market may stand to lose. */
  marketCap: Money | undefined;
  /** The most that all markets together may stand to lose. */
  accountCap: Money | undefined;
  /** New risk is refused at this many of Betfair's transactions in an hour. It charges for those past 5,000. */
  maxTransactionsPerHour: number;
}

export const DEFAULT_POLICY: Policy = {
  offsetDirection: 'profit',
  offsetStake: 'equal',
  oneClickMaxRiskMultiple: 100,
  oneClickMaxTicksThrough: 10,
  stopMaxSpreadTicks: 10,
  stopPauseAfterSuspensionMs: 2000,
  stopAlertAfterWaitingMs: 10_000,
  stopSlippageTicks: 5,
  stopMaxRepricings: 3,
  cashOutSlippageTicks: 2,
  greenRacesSeconds: 0,
  marketCap: undefined,
  accountCap: undefined,
  maxTransactionsPerHour: 4500,
};
