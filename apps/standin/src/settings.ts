import type { Market, Money } from '@greenbook/domain';
import type { Latency } from '@greenbook/simulator';

/** The one account and its keys. A running stand-in reads most of them afresh, so a test may change those. */
export interface Settings {
  username: string;
  /** Signs in to the same account as the username. */
  email: string;
  password: string;
  /** Once set, it must follow the password. */
  twoStepCode: string | undefined;
  /** The answer to a right password in place of success, such as `{ status: 'FAIL', error: 'SELF_EXCLUDED' }`. */
  loginRefusal: { status: 'FAIL' | 'LOGIN_RESTRICTED' | 'LIMITED_ACCESS'; error: string } | undefined;
  /** The live keys. Undefined accepts any. */
  appKeys: string[] | undefined;
  delayedAppKeys: string[];
  /** Sets the session's life and the national betting rules. Fixed at start. */
  countryCode: string;
  /** Books and bets are in this currency. Fixed at start. */
  currency: string;
  /** Units of the currency to the pound. The stream divides market sizes by it. */
  rate: number;
  /** Fixed at start. */
  balance: Money;
  /** Fixed at start. */
  discountPercent: number;
  /** The account's own commission rate, in place of each market's base rate. Fixed at start. */
  commissionPercent: number | undefined;
  /** Whether a wholly cancelled or lapsed bet stays in listCurrentOrders. Betfair does not say. */
  endedBets: 'stay' | 'vanish';
  /** Whether the new bet of a move shows the old one's order reference. Betfair does not say. */
  movedRefs: 'kept' | 'lost';
  /** How long a cancelled, lapsed or voided bet takes to reach listClearedOrders. */
  clearingMs: number;
  /** How long order calls take. None by default. Fixed at start. */
  latency: Latency | undefined;
  streamMarketLimit: number;
  /** For a live key. A delayed key gets two. */
  streamConnectionLimit: number;
  /** How many markets fit in one segment of a stream message. */
  segmentSize: number;
}

export type StandInSettings = Partial<Settings>;

export function withDefaults(settings: StandInSettings): Settings {
  return {
    username: settings.username ?? 'demo',
    email: settings.email ?? 'demo@example.com',
    password: settings.password ?? 'demo',
    twoStepCode: settings.twoStepCode,
    loginRefusal: settings.loginRefusal,
    appKeys: settings.appKeys,
    delayedAppKeys: settings.delayedAppKeys ?? [],
    countryCode: settings.countryCode ?? 'GB',
    currency: settings.currency ?? 'GBP',
    rate: settings.rate ?? 1,
    balance: settings.balance ?? 100_000,
    discountPercent: settings.discountPercent ?? 0,
    commissionPercent: settings.commissionPercent,
    endedBets: settings.endedBets ?? 'stay',
    movedRefs: settings.movedRefs ?? 'kept',
    clearingMs: settings.clearingMs ?? 0,
    latency: settings.latency,
    streamMarketLimit: settings.streamMarketLimit ?? 200,
    streamConnectionLimit: settings.streamConnectionLimit ?? 10,
    segmentSize: settings.segmentSize ?? 50,
  };
}

/** The market on the terms that this account has. */
export function onAccountTerms(market: Market, { commissionPercent }: Settings): Market {
  return commissionPercent === undefined ? market : { ...market, commissionPercent, discountAllowed: false };
}
