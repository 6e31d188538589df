import type { SyncedSettings } from '@greenbook/contract';
import type { Price, RunnerId, Side } from '@greenbook/domain';
import type { BetIntent } from '@greenbook/engine';

/** What a tap on a price asks the slip to open with. */
export interface Ticket {
  runner: RunnerId;
  side: Side;
  price: Price;
  /** The market's version at touch-down. */
  version: number;
  /** A hedge, whose stake follows its price. */
  closing?: boolean;
  /** Why a bet that needs no slip has opened one. */
  reason?: string;
}

export type BetOptions = Required<Pick<BetIntent, 'exits' | 'persistence' | 'fillOrKill'>>;

export function defaultOptions(settings: SyncedSettings): BetOptions {
  return {
    exits: {
      offsetTicks: settings.defaultTickOffset,
      stopTicks: settings.defaultStopLossTicks,
      trailing: settings.trailingStop,
    },
    persistence: settings.defaultPersistence,
    fillOrKill: settings.defaultFillOrKill,
  };
}

/** A runner's part of a test id. */
export function runnerTag({ selectionId, handicap }: RunnerId): string {
  return handicap === 0 ? `${selectionId}` : `${selectionId}@${handicap}`;
}
