import { MalformedMessage, type MarketChange } from '@greenbook/betfair/decoder';
import { type PackedFile, RecordingError, streamMessages, type TimedMessage } from '@greenbook/simulator';
import type { FileResult } from '../results.ts';
import { MarketBacktest } from './market-backtest.ts';
import type { BacktestSettings } from './settings.ts';

/** One message for each market that it changes. */
function byMarket(message: TimedMessage): TimedMessage[] {
  const { op, pt, ct, mc } = message;
  if (!Array.isArray(mc) || !mc.every((change: MarketChange | null) => typeof change?.id === 'string')) {
    throw new MalformedMessage('market id');
  }
  if (mc.length === 1) return [message];
  const changes = new Map<string, MarketChange[]>();
  for (const change of mc) if (!changes.get(change.id)?.push(change)) changes.set(change.id, [change]);
  return [...changes.values()].map((own) => ({ op, pt, ct, mc: own }));
}

/**
 * Runs the strategies over every market of one file, packed or not, keeping no message. What cannot be read is in the
 * result. `onPause` is awaited every 64 KB, and stops the run by throwing.
 */
export async function backtestFile(
  file: PackedFile,
  settings: BacktestSettings,
  onPause?: () => void | Promise<void>,
): Promise<FileResult> {
  const result: FileResult = { markets: [], filteredOut: 0, messages: 0, unread: [] };
  /** Null once it has ended. */
  const markets = new Map<string, MarketBacktest | null>();
  let waiting: TimedMessage[] = [];

  async function end(marketId: string, market: MarketBacktest): Promise<void> {
    markets.set(marketId, null);
    const ended = await market.finish();
    if (ended === 'filteredOut') result.filteredOut++;
    else if (ended === 'undefined') result.unread.push(`${file.name}: market ${marketId} has no definition.`);
    else result.markets.push(ended);
  }

  async function playWaiting(): Promise<void> {
    const messages = waiting;
    waiting = [];
    for (const message of messages) {
      const marketId = (message.mc[0] as MarketChange).id;
      let market = markets.get(marketId);
      if (market === null) continue;
      if (!market) markets.set(marketId, (market = new MarketBacktest(marketId, settings)));
      try {
        const playing = market.play(message);
        if (playing) await playing;
        if (market.hasResult) await end(marketId, market);
      } catch (error) {
        if (!(error instanceof MalformedMessage)) throw error;
        const time = new Date(message.pt).toISOString();
        result.unread.push(`${file.name}, market ${marketId} at ${time}: ${error.message}`);
        markets.set(marketId, null);
      }
    }
  }

  let damage: RecordingError | undefined;
  await streamMessages(file, {
    onMessage(message) {
      result.messages++;
      for (const own of byMarket(message)) waiting.push(own);
    },
    async onPause() {
      await playWaiting();
      await onPause?.();
    },
    onCutOff: () => (damage = new RecordingError(file.name, 'it is cut off.')),
  }).catch((error: unknown) => {
    if (!(error instanceof RecordingError)) throw error;
    damage = error;
  });
  await playWaiting();
  for (const [marketId, market] of markets) if (market) await end(marketId, market);
  if (damage) result.unread.push(damage.message);
  else if (result.messages === 0) result.unread.push(`${file.name}: it holds no market messages.`);
  return result;
}
