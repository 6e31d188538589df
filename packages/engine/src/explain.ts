import { type Money, type Position, provisoOf, type StakeRules } from '@greenbook/domain';

const SIGN_IN = 'Your exchange session has ended. Sign in again.';
const APP_KEY = 'The exchange does not accept your app key. Check it in your Betfair account, then sign in again.';
const BUSY = 'The exchange is busy. Wait a moment, then try again.';
const EXCHANGE_FAULT = 'The exchange had a fault of its own. Check your bets, then try again.';
const MISUNDERSTOOD =
  'The exchange did not understand the request. Try again, and update the app if it keeps happening.';
const TOO_MUCH = 'That is more than the exchange takes in one request. Try fewer markets or bets at once.';
const TOO_SLOW = 'The exchange did not answer in time. Check your bets before you try again.';
const NO_CONNECTION = 'The exchange could not be reached. Check your connection, then try again.';
const ACCOUNT = 'Your account cannot bet at present. Sign in on the Betfair website to see why.';
const ACCESS =
  'The exchange does not allow this from your app key or your location. Check both on the Betfair website.';
const ALREADY_SO = 'The bet is already as you asked, so there is nothing to do.';
const FILL_OR_KILL = 'The exchange did not accept fill-or-kill on this bet. Place it without that option.';
const EVENT_LIMIT = 'This would pass the limit that your account has for this event. Lower the stake.';
const REGULATOR = 'The regulator did not clear this bet. Try again shortly, or contact Betfair.';

/** The exchange's own codes: exceptions, order reports, instruction reports, the stream, and reasons for a lapse. */
const EXCHANGE: Record<string, string> = {
  TOO_MUCH_DATA: TOO_MUCH,
  REQUEST_SIZE_EXCEEDS_LIMIT: TOO_MUCH,
  TOO_MANY_INSTRUCTIONS: TOO_MUCH,
  INVALID_INPUT_DATA: 'The exchange did not accept that search or request. Change it, then try again.',
  INVALID_SESSION_INFORMATION: SIGN_IN,
  NO_SESSION: SIGN_IN,
  NO_APP_KEY: APP_KEY,
  INVALID_APP_KEY: APP_KEY,
  UNEXPECTED_ERROR: EXCHANGE_FAULT,
  INTERNAL_ERROR: EXCHANGE_FAULT,
  ERROR_IN_MATCHER: EXCHANGE_FAULT,
  TOO_MANY_REQUESTS: 'The exchange has had too many requests. Wait a moment, and close any other trading app.',
  SERVICE_BUSY: BUSY,
  SERVICE_UNAVAILABLE: 'The exchange is not taking bets at present. Wait a moment, then try again.',
  TIMEOUT_ERROR: TOO_SLOW,
  ACCESS_DENIED: ACCESS,
  PERMISSION_DENIED: ACCESS,

  PROCESSED_WITH_ERRORS: 'The exchange accepted only some of these bets. Check which, before you try again.',
  BET_ACTION_ERROR: 'The exchange refused one of these bets, and so all of them. Check each, then try again.',
  ERROR_IN_ORDER: 'Another bet in the same request was refused, so this one was too. Correct that one, then try again.',
  RELATED_ACTION_FAILED: 'This depended on a change that failed. Check the bet, then try again.',
  INVALID_ACCOUNT_STATE: ACCOUNT,
  INVALID_WALLET_STATUS: ACCOUNT,
  INSUFFICIENT_FUNDS:
    "There is not enough money for this bet, or it would pass your account's exposure limit. Lower the stake, or cancel unmatched bets.",
  LOSS_LIMIT_EXCEEDED:
    'This would pass the loss limit on your Betfair account. Lower the stake, or wait for the limit to reset.',
  MARKET_SUSPENDED: 'The market is suspended. Wait for it to reopen.',
  MARKET_NOT_OPEN_FOR_BETTING: 'The market is not open for betting. Wait for it to open, or choose another.',
  MARKET_NOT_OPEN_FOR_BSP_BETTING:
    'This market no longer takes starting-price bets. Place the bet without that option.',
  DUPLICATE_TRANSACTION: 'The exchange has seen this request already. Check your bets before you try again.',
  INVALID_ORDER: MISUNDERSTOOD,
  INVALID_MARKET_ID: 'The exchange no longer has this market. Choose another.',
  DUPLICATE_BETIDS: MISUNDERSTOOD,
  NO_ACTION_REQUIRED: ALREADY_SO,
  NO_CHANGE: ALREADY_SO,
  REJECTED_BY_REGULATOR: REGULATOR,
  REGULATOR_IS_NOT_AVAILABLE: REGULATOR,
  NO_CHASING: "Your country's rules on chasing losses do not allow this bet. Take a break before betting again.",
  INVALID_MARKET_VERSION: 'The market has changed since you saw it. Check the prices, then try again.',
  INVALID_PROFIT_RATIO: 'At this price the stake is too small to pay out fairly in whole pennies. Raise the stake.',
  EVENT_EXPOSURE_LIMIT_EXCEEDED: EVENT_LIMIT,
  EVENT_MATCHED_EXPOSURE_LIMIT_EXCEEDED: EVENT_LIMIT,
  EVENT_BLOCKED:
    'Your account is blocked from this event, since it passed its limit. Lift the block on the Betfair website.',

  INVALID_BET_SIZE: 'Below minimum stake. Raise the stake.',
  INVALID_ODDS: 'That is not a price that this market takes. Choose one from the ladder.',
  INVALID_RUNNER: 'This runner is not taking bets. Choose another.',
  RUNNER_REMOVED: 'This runner has been withdrawn. Choose another.',
  BET_TAKEN_OR_LAPSED: 'The bet had already matched or lapsed, perhaps as the market changed. Check your position.',
  BET_IN_PROGRESS: 'The exchange is still working on this bet. Wait for its answer before you try again.',
  INVALID_PRICE_EDIT: 'This bet cannot be moved to that price. Cancel it and place a new one.',
  INVALID_PERSISTENCE_TYPE: 'This market does not offer that choice for the off. Let the bet lapse instead.',
  INVALID_BACK_LAY_COMBINATION: 'This back and this lay would match each other. Change one of the prices.',
  INVALID_BID_TYPE: MISUNDERSTOOD,
  INVALID_BET_ID: 'The exchange no longer has this bet. Check your unmatched bets.',
  CANCELLED_NOT_PLACED: 'The bet was cancelled, not re-placed. Place it again if you still want it.',
  INVALID_MIN_FILL_SIZE: FILL_OR_KILL,
  UNEXPECTED_MIN_FILL_SIZE: FILL_OR_KILL,
  TIME_IN_FORCE_CONFLICT: FILL_OR_KILL,
  UNEXPECTED_PERSISTENCE_TYPE: FILL_OR_KILL,
  INVALID_ORDER_TYPE: MISUNDERSTOOD,
  INVALID_CUSTOMER_ORDER_REF: MISUNDERSTOOD,
  INVALID_CUSTOMER_STRATEGY_REF: MISUNDERSTOOD,
  BET_LAPSED_PRICE_IMPROVEMENT_TOO_LARGE:
    'A better price was on offer, and your account is set not to take one. Turn on best price execution on the Betfair website.',

  NOT_AUTHORIZED: 'Your app key may not use the live stream, so prices are polled. Ask Betfair to enable streaming.',
  MAX_CONNECTION_LIMIT_EXCEEDED:
    'Your app key has no stream connection to spare, so prices are polled. Close any other trading app.',
  SUBSCRIPTION_LIMIT_EXCEEDED:
    'The stream cannot carry this many markets, so some are polled. Watch fewer for faster prices.',
  INVALID_INPUT: MISUNDERSTOOD,
  INVALID_REQUEST: MISUNDERSTOOD,
  INPUT_VALIDATION_ERROR: MISUNDERSTOOD,
  INVALID_CLOCK: 'The stream could not carry on where it left off. Wait a moment while it starts afresh.',
  CONNECTION_FAILED: NO_CONNECTION,

  'DSC-0015': SIGN_IN,
  'DSC-0019': TOO_SLOW,
  'DSC-0034': APP_KEY,
  'DSC-0035': SIGN_IN,
  'DSC-0036': SIGN_IN,
  'DSC-0037': ACCESS,
  'DSC-0038': ACCESS,
};

const TRANSPORT: Record<string, string> = {
  NETWORK: NO_CONNECTION,
  TIMEOUT: TOO_SLOW,
  BAD_REPLY: "The exchange's answer could not be read. Check your bets before you try again.",
  HTTP_401: SIGN_IN,
  HTTP_403: ACCESS,
  HTTP_429: BUSY,
  HTTP_504: TOO_SLOW,
};

/** The engine's own. */
const ENGINE: Record<string, string> = {
  OFFLINE: 'You are offline, so nothing was sent. Try again once you are connected.',
  RECOVERING: 'Your bets are being checked against the exchange. Try again in a moment.',
  STOPPED: 'This session has ended. Sign in again.',
  NO_PRICES: "This market's prices have not arrived. Try again in a moment.",
  STALE_PRICES: 'These prices are out of date. Wait for fresh ones; you can still cancel.',
  DELAYED_PRICES: 'Stops and rules cannot be armed on delayed prices. Leave them off, or use a live app key.',
  MARKET_CLOSED: 'This market has closed. Choose another.',
  UNSUPPORTED_MARKET: 'This kind of market can be viewed here but not traded. Use the Betfair website to bet on it.',
  NO_PLACE_TERMS:
    'Betfair has not given the place terms of this each-way market, so its results cannot be worked out. Bet on it on the Betfair website.',
  NO_DUTCHING: 'A line market cannot be dutched. Bet on its ladder instead.',
  NO_FLAT_RESULT: 'A line market has no single cash-out figure to aim for. Use a stop or an offset instead.',
  NO_BETS: 'There is no bet to place. Choose a runner.',
  INVALID_AMOUNT: 'That amount cannot be used. Enter a whole amount above zero.',
  INVALID_TICKS: 'An offset or a stop is from 0 to 50 whole ticks. Change it, then try again.',
  MARKET_CAP: 'This would pass your cap for one market. Lower the stake, or change the cap in Settings.',
  DAILY_LOSS_LIMIT: 'You have reached your daily loss limit. Until tomorrow you can only cancel and close.',
  BET_PENDING: 'The exchange has not answered for this bet yet. Try again once it has.',
  SOME_BETS_PENDING:
    'Your unmatched bets were cancelled, but not one that was still on its way. Cancel it once it shows as unmatched.',
  AWAITING_SP: 'A starting-price bet cannot be cancelled or changed. To undo it, cash out.',
  NOTHING_TO_CANCEL: 'Nothing is unmatched there any more. Check your position.',
  BET_UNKNOWN: 'The outcome of a bet in this market is not known yet. Try again once it has been found.',
  OUTCOME_UNKNOWN:
    'The exchange did not answer, so this may or may not have happened. Check the bet before you try again.',
  INTERRUPTED: 'The app closed while this bet was being sent. Wait while it is looked up; it will not be sent again.',
  NOT_RECEIVED: 'The exchange never received this bet. Place it again if you still want it.',
  NOT_SENT: 'The bet could not be sent at once, so it was dropped. Check the price, then try again.',
  CANCEL_FAILED: 'The unmatched bets could not be cancelled first, so nothing was placed. Try again.',
  POSITION_CHANGED: 'Your position changed first, so this closing bet was not sent. Check what is open.',
  CLOSE_UNDER_WAY: 'A closing bet is already on its way. Wait for its answer.',
  NO_SUCH_STOP: 'This stop has ended. Check your position.',
  STOP_ALREADY_PASSED:
    'The market is already past that price, so the stop would fire at once. Choose a price further away, or cash out.',
  TOO_LATE: 'That moment has passed. Choose a time nearer the off, or cash out now.',
  TOO_MANY_RULES: 'This market has as many rules as it can hold. Remove one first.',
  EXPIRED: 'This did not arrive in time, so nothing was done. Check the prices, then try again.',
  EXPIRY_TOO_FAR: "A command's expiry must be within 5 minutes, by the exchange's time. Send it with a nearer one.",
  ENGINE_FAULT: 'The app had a fault of its own. Check your bets before you try again.',
  HALTED: 'Trading is halted, so you can only cancel and close. Resume it to bet again.',
  ACCOUNT_CAP: 'This would pass your cap for all markets together. Lower the stake, or change the cap in Settings.',
  TRANSACTION_LIMIT:
    'You have reached your limit of transactions for this hour. Until the next, you can only cancel and close.',
  RESULTS_UNREAD: "Today's results have not been read, and your loss limit depends on them. Try again in a moment.",
  FUNDS_UNREAD: 'Your balance has not been read, so a percentage of it cannot be staked. Use a fixed stake.',
  ORDERS_UNREAD: 'Your bets in this market could not be confirmed with the exchange. Try again in a moment.',
  STORAGE_FAILING: 'Bets cannot be saved. The storage alert says why.',
  JUST_REOPENED: 'The market has only just reopened. Wait a moment for its prices.',
  THIN_MARKET: 'The spread is too wide, or too little is on offer. Wait for the market to fill.',
  CLOSE_UNFILLED: 'A stop or a rule is due, and has not been able to close. Check your position.',
  MARKET_FAULT: 'The app has a fault in this market, so its stops and rules are not running. Check your position.',
  NO_OFFERS: 'There was not enough money within the slippage limit.',
  STAKE_REFUSED: 'The exchange refused its stake as too small to close.',
  NOT_DUE: 'Its trigger no longer holds, so nothing was sent.',
  RAISES_WORST_CASE: 'Closing at this line would raise the worst case: between the lines, both bets lose.',
  INVALID_PERCENT: 'That share cannot be closed. Choose between 1% and 100%.',
  NO_POSITION: 'There is no open position on this runner to guard.',
  STRATEGY_NEEDS_LIMITS: 'With real money a strategy needs a limit for each market and a loss budget. Set both first.',
  STRATEGY_RUNNING: 'This strategy is running already. Stop it first.',
  TOO_MANY_STRATEGIES: 'Fifty strategies are running, which is the limit. Stop one first.',
  NO_SUCH_DUTCH: 'This dutch has ended. Check your bets.',
  TOO_SMALL_TO_MOVE: 'At that price this closing bet would be under the minimum stake. Choose another, or cash out.',
  CANCEL_REFUSED_IN_SUSPENSION:
    'The exchange would not cancel while the market is suspended. You will be told when it reopens: cancel again then.',
  JOURNAL_WRITE_FAILED: 'This bet could not be saved, so it was not sent. The storage alert says why.',
  NOT_SAVED: 'This applies now, but could not be saved, so it may not outlast a restart. The storage alert says why.',
  JOURNAL_UNREADABLE:
    'The saved record of your bets could not be opened. Restart the app; you can still cancel all bets.',
  JOURNAL_TOO_NEW:
    'The saved record of your bets is from a newer version. Update the app; you can still cancel all bets.',
};

const SENTENCES = new Map(Object.entries({ ...EXCHANGE, ...TRANSPORT, ...ENGINE }));

/** An error code as a sentence that says what to do. The code itself is for the caller to show beside it. */
export function explain(code: string): string {
  const known = SENTENCES.get(code);
  if (known) return known;
  if (/^HTTP_5|32603$/.test(code)) return EXCHANGE_FAULT;
  if (/^(HTTP_4|DSC-)|32(700|60[012])$/.test(code)) return MISUNDERSTOOD;
  return 'The exchange refused, for a reason that this app does not know. Check your bets, and quote the code to Betfair if it happens again.';
}

export function describeSmallTakeSp({ minBspLiability }: StakeRules, format: { money(amount: Money): string }): string {
  return `A lay that risks under ${format.money(minBspLiability)} cannot take the starting price. If it is unmatched at the off, it is cancelled.`;
}

/** Follows a position's figure, where that leaves a result out: ", or 0.00 on a draw". Otherwise empty. */
export function describeProviso(position: Position, format: { money(amount: Money): string }): string {
  const proviso = provisoOf(position);
  if (!proviso) return '';
  return `, or ${proviso.profit === 0 ? format.money(0) : describeProfit(proviso.profit, format)} ${proviso.when}`;
}

/** In running text a line can break between a sign and its amount, and a loss would then read as a profit. */
export function describeProfit(profit: Money, format: { money(amount: Money): string }): string {
  if (profit === 0) return 'breaking even';
  return `a ${profit > 0 ? 'profit' : 'loss'} of ${format.money(Math.abs(profit))}`;
}
