import { join } from 'node:path';
import { openDesk } from '@greenbook/desk';
import type { Clock, MessageFormat, Unsubscribe } from '@greenbook/engine';
import { EXCHANGE_NOTICES, relayAlerts } from './alert-relay.ts';
import type { Exchange } from './exchange/exchange.ts';
import { loadSignIn } from './exchange/saved-sign-in.ts';
import { SessionKeeper } from './exchange/session-keeper.ts';
import { newId } from './exchange/sign-in.ts';
import { HostedDesk } from './hosted-desk.ts';
import { LinkServer } from './link/link-server.ts';
import { messageFormat, startOfDay } from './local-format.ts';
import { type Notice, Ntfy, type NtfyTopic } from './ntfy.ts';
import { priceHistory } from './recording/price-history.ts';
import { type RecordFilter, watchFilter } from './recording/record-filter.ts';
import { Recorder } from './recording/recorder.ts';
import { RecordingsFolder } from './recording/recordings-folder.ts';
import type { Database } from './storage/database.ts';
import { devicesIn } from './storage/devices.ts';
import { journalsIn } from './storage/journals.ts';

export interface HostOptions {
  /** Holds the journal, the sign-in, the paired devices and the recordings. */
  folder: string;
  exchange: Exchange;
  clock: Clock;
  log(line: string): void;
  /** Play money, on the exchange's prices. */
  practice?: boolean | undefined;
  ntfy?: NtfyTopic | undefined;
  /** With no limit, nothing is recorded. */
  recordingLimitBytes?: number | undefined;
  recordFilter?: RecordFilter | undefined;
}

/** Has what must be undone at the end, which is done last first. */
export type Defer = (undo: () => unknown) => void;

export interface OpenHost {
  hosted: HostedDesk;
  links: LinkServer;
}

async function openRecorder({ folder, clock, recordingLimitBytes }: HostOptions, hosted: () => HostedDesk) {
  if (!recordingLimitBytes) return undefined;
  const files = new RecordingsFolder(join(folder, 'recordings'), recordingLimitBytes);
  await files.load();
  const recorder = new Recorder({
    folder: files,
    clock,
    market: (marketId) => hosted().open.engine.state().markets[marketId],
    isStreamed(marketId) {
      const freshness = hosted().open.desk.feed.freshness(marketId);
      return freshness?.source === 'stream' && freshness.staleAt > clock.now();
    },
  });
  return { files, recorder };
}

/** The whole host but its HTTP server: the desk, its sign-in, its alerts, its recorder and its end of the link. */
export async function openHost(options: HostOptions, database: Database, defer: Defer): Promise<OpenHost> {
  const { folder, exchange, clock, log, practice, recordFilter } = options;
  const signIn = await loadSignIn(folder);
  if (!signIn) throw new Error('The host is not signed in to Betfair. Run "greenbook host sign-in" first.');
  const { account, accountId } = signIn;
  const kind = practice ? 'practiceOnExchange' : 'live';
  const store = journalsIn(database);
  const settings = store(`host:${kind}:${accountId}`);
  const format: MessageFormat = messageFormat(account.stakeRules.currency);

  const { files, recorder } = (await openRecorder(options, () => hosted)) ?? {};
  defer(() => recorder?.stop());
  const keeper = new SessionKeeper(signIn, { ...options, tap: (open) => recorder?.tap(open) ?? open });
  defer(() => keeper.stop());
  const ntfy = options.ntfy && new Ntfy(options.ntfy, clock);
  defer(() => ntfy?.stop());

  const hosted: HostedDesk = await HostedDesk.open({
    open: (policy) =>
      openDesk(
        { kind, link: keeper.openLink(), account, accountId },
        { clock, newId, startOfDay, format, policy, store },
      ),
    settings,
    standIn: exchange.standIn,
    newId,
    async priceHistory({ marketId, runner }) {
      await recorder?.flush();
      return files ? priceHistory(files.lines(marketId), runner) : [];
    },
  });
  defer(() => hosted.open.close());
  const links = new LinkServer({ desk: () => hosted.served, devices: devicesIn(database), clock, log });
  defer(() => links.dropAll());

  function publish(notice: Notice, sent?: () => void): void {
    const title = practice || exchange.standIn ? `Practice: ${notice.title}` : notice.title;
    log(`${title}. ${notice.message}`);
    if (ntfy) ntfy.publish({ ...notice, title }, sent);
    else sent?.();
  }

  let following: Unsubscribe[] = [];
  const unfollow = (): void => following.splice(0).forEach((stop) => stop());
  async function follow(): Promise<void> {
    const isWatched = (): boolean => links.hasDevices;
    following = [await relayAlerts({ desk: hosted.served, records: settings, format, isWatched, publish })];
    if (recordFilter) following.push(watchFilter(recordFilter, hosted.open.desk, clock));
  }
  defer(unfollow);
  await follow();
  hosted.reopened.on(() => {
    links.dropAll();
    unfollow();
    void follow();
  });

  function report(): void {
    const healthOf = (part?: { fault: string | undefined }) => (part ? (part.fault ? 'failing' : 'on') : 'off');
    hosted.report({ exchange: keeper.status, ntfy: healthOf(ntfy), recorder: healthOf(recorder) });
  }
  for (const part of [keeper, ntfy, recorder]) part?.changed.on(report);
  ntfy?.changed.on(() => log(ntfy.fault ? `Alerts are not reaching ntfy: ${ntfy.fault}.` : 'Alerts reach ntfy again.'));
  recorder?.changed.on(() => log(recorder.fault ? `Recording fails: ${recorder.fault}` : 'Recording works again.'));
  keeper.changed.on(() => {
    publish(EXCHANGE_NOTICES[keeper.status]);
    if (keeper.status === 'connected') void hosted.open.engine.recover();
  });
  report();
  return { hosted, links };
}
