import type { Account } from '@greenbook/engine/ports';
import type { BetfairLink } from '../link.ts';
import { OrderReports } from '../orders/order-reports.ts';
import { createPriceFeed } from '../prices/price-feed.ts';
import { explainStreamFault, type StreamStatus } from '../stream/status.ts';
import { fail, pass, type Result, skipped } from './finding.ts';

/** Longer than the connection's own limits, so that it is the connection which names the cause. */
const PATIENCE_MS = 25_000;

/** Subscribes to one market and to the orders, and gives how that ended. */
export function tryStream(link: BetfairLink, account: Account, marketId: string | undefined): Promise<StreamStatus> {
  return new Promise((resolve) => {
    const stops = [link.parts.clock.after(PATIENCE_MS, () => end({ state: 'polling', fault: { code: 'SILENT' } }))];
    function end(status: StreamStatus): void {
      for (const stop of stops.splice(0)) stop();
      resolve(status);
    }
    function look(): void {
      const status = link.streamStatus();
      if (status.state === 'streaming' || status.state === 'polling') end(status);
    }
    const feed = createPriceFeed(link, account);
    feed.watch(marketId === undefined ? [] : [marketId]);
    const stopReports = new OrderReports(link).subscribe(() => undefined);
    stops.push(link.onStreamStatus(look), stopReports, () => feed.watch([]));
    look();
  });
}

export function streamResult({ fault, connectionId }: StreamStatus): Result {
  const references = [fault?.code, connectionId && `connection ${connectionId}`].flatMap((each) => each ?? []);
  if (fault === undefined) return { ...pass('Prices and orders arrive as they change.'), references };
  const message = `${explainStreamFault(fault)} Meanwhile, prices and orders are polled.`;
  return { ...fail(message), references, quote: fault.detail };
}

/** The socket is handed over, and so the exchange heard, only once the certificate has passed. */
export function certificateResult({ fault, connectionId }: StreamStatus): Result {
  if (fault?.code.startsWith('CERTIFICATE_')) return fail(explainStreamFault(fault));
  return connectionId === undefined ? skipped('No connection was made.') : pass("It is valid, and it is Betfair's.");
}
