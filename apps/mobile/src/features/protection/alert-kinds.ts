import type { Alert } from '@greenbook/engine';
import type { Sound } from '../../platform/sounds.ts';
import type { Toast } from '../../state/toasts.ts';

/** Each kind's tone, and how a summary counts it: the noun, then what happened. */
export const ALERT_KINDS: Record<Alert['kind'], { tone: Toast['tone']; noun: string; happened: string }> = {
  stopUnfilled: { tone: 'bad', noun: 'stop', happened: 'did not fill' },
  stopWaiting: { tone: 'warning', noun: 'stop', happened: 'had to wait' },
  exitFailed: { tone: 'bad', noun: 'exit', happened: 'failed' },
  exitLapsed: { tone: 'warning', noun: 'exit', happened: 'lapsed' },
  startingPrice: { tone: 'warning', noun: 'starting-price bet', happened: 'changed' },
  stopFired: { tone: 'warning', noun: 'stop', happened: 'fired' },
  ruleUnfilled: { tone: 'bad', noun: 'automatic cash-out', happened: 'did not fill' },
  cancelAgain: { tone: 'warning', noun: 'cancel', happened: 'to make again' },
  ruleMissed: { tone: 'bad', noun: 'rule', happened: 'missed its moment' },
  ruleWaiting: { tone: 'warning', noun: 'rule', happened: 'had to wait' },
  ruleFired: { tone: 'neutral', noun: 'rule', happened: 'fired' },
  voided: { tone: 'warning', noun: 'bet', happened: 'voided' },
  betFailed: { tone: 'bad', noun: 'bet', happened: 'failed' },
  betSurfaced: { tone: 'bad', noun: 'bet', happened: 'placed after all' },
  betFound: { tone: 'neutral', noun: 'bet', happened: 'found at the exchange' },
  matched: { tone: 'good', noun: 'bet', happened: 'matched' },
  strategyHalted: { tone: 'bad', noun: 'strategy run', happened: 'halted' },
  strategyAlert: { tone: 'neutral', noun: 'strategy alert', happened: 'went off' },
  priceAlert: { tone: 'neutral', noun: 'price alert', happened: 'went off' },
  incident: { tone: 'neutral', noun: 'match incident', happened: 'suspended play' },
  reopened: { tone: 'neutral', noun: 'market', happened: 'reopened' },
  off: { tone: 'neutral', noun: 'market', happened: 'went in play' },
  nonRunner: { tone: 'neutral', noun: 'runner', happened: 'withdrawn' },
  settled: { tone: 'neutral', noun: 'market', happened: 'closed' },
  lossLimit: { tone: 'warning', noun: 'loss limit', happened: 'reached' },
  marketFault: { tone: 'bad', noun: 'market', happened: 'had a fault' },
  storage: { tone: 'bad', noun: 'save', happened: 'failed' },
};

/** What the market's own screen shows as it happens. */
export const SEEN_ON_THE_MARKET: Alert['kind'][] = ['incident', 'reopened', 'off'];

export function soundOf({ kind, urgent }: Alert): Sound | undefined {
  if (urgent) return 'warning';
  return kind === 'matched' ? 'matched' : kind === 'settled' ? undefined : 'market';
}

/** Their messages name the runner and the market before they say what happened. */
const NAMES_FIRST: Alert['kind'][] = [
  'stopUnfilled',
  'stopWaiting',
  'stopFired',
  'exitFailed',
  'ruleUnfilled',
  'ruleMissed',
  'ruleWaiting',
  'ruleFired',
];

/** An alert's words for a toast, whose two lines long names could fill. */
export function newsFirst({ kind, title, message }: Alert): string {
  return NAMES_FIRST.includes(kind) ? `${title}. ${message}` : message;
}
