import {
  acceptReply,
  leftOut,
  type SyncDocument,
  type SyncedSettings,
  sameDocuments,
  settingsOf,
  syncDocumentSchema,
} from '@greenbook/contract';
import { backOffMs, type Clock, Timer } from '@greenbook/engine';
import { isDeepEqual } from 'remeda';
import { type BackendError, backendErrorOf, type CallBackend } from '../../state/backend.ts';
import type { LocalCopy } from './local-copy.ts';

/** Lets a burst of edits go as one request. */
const AFTER_EDIT_MS = 800;
const LOOK_FOR_OTHERS_MS = 5 * 60_000;
const FIRST_RETRY_MS = 5000;
const TOO_LARGE = 'There is too much to sync. Delete some filters or strategies.';
const OLD_SERVER = 'The server is older than this app, so it cannot hold the newest settings until it is updated.';

export interface SyncStatus {
  busy: boolean;
  /** Whether this device holds edits that the server may lack. */
  unsent: boolean;
  syncedAt?: number;
  /** Why the last try failed. */
  fault?: string;
}

interface Parts {
  call: CallBackend;
  clock: Clock;
  copy: LocalCopy;
  token: string;
  onStatus(status: SyncStatus): void;
  onSynced(): void;
  onSettingsArrived(): void;
  onSignedOut(): void;
}

function sameSettings(a: SyncDocument, b: SyncDocument): boolean {
  const values = (document: SyncDocument): SyncedSettings => settingsOf(document, {} as SyncedSettings);
  return isDeepEqual(values(a), values(b));
}

/** Keeps the local copy and one signed-in user's rows in step, one request at a time. */
export class Syncer {
  private readonly parts: Parts;
  private readonly unsubscribe: () => void;
  private status: SyncStatus = { busy: false, unsent: true };
  private seen: SyncDocument;
  private failures = 0;
  private online = false;
  private foreground = false;
  private stopped = false;
  private syncing: Promise<void> | undefined;
  private readonly timer: Timer;

  constructor(parts: Parts) {
    this.parts = parts;
    this.timer = new Timer(parts.clock);
    this.seen = parts.copy.get();
    this.unsubscribe = parts.copy.subscribe(() => this.noticeEdit());
  }

  /** Going to the background sends what is unsent, since the app may not run again for days. */
  setConditions(online: boolean, foreground: boolean): void {
    this.online = online;
    this.foreground = foreground;
    this.timer.clear();
    if (online && (foreground || this.status.unsent)) void this.syncNow();
  }

  /** Never rejects: the status tells how it went. */
  syncNow(): Promise<void> {
    this.timer.clear();
    this.syncing ??= this.exchange().finally(() => {
      this.syncing = undefined;
    });
    return this.syncing;
  }

  stop(): void {
    this.stopped = true;
    this.timer.clear();
    this.unsubscribe();
  }

  private report(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.parts.onStatus(this.status);
  }

  private after(delayMs: number): void {
    if (this.online && this.foreground) this.timer.set(delayMs, () => void this.syncNow());
    else this.timer.clear();
  }

  private noticeEdit(): void {
    if (this.parts.copy.get() === this.seen) return;
    this.seen = this.parts.copy.get();
    this.report({ unsent: true });
    if (!this.syncing) this.after(AFTER_EDIT_MS);
  }

  private async exchange(): Promise<void> {
    const { call, copy, token } = this.parts;
    const sent = copy.get();
    this.report({ busy: true });
    try {
      const reply = syncDocumentSchema.parse((await call('/sync', { body: sent, token })).body);
      // By now the local copy may be another user's.
      if (!this.stopped) this.accept(sent, reply);
    } catch (error) {
      if (!this.stopped) this.fail(backendErrorOf(error));
    }
  }

  private accept(sent: SyncDocument, reply: SyncDocument): void {
    const { copy, clock } = this.parts;
    const before = copy.get();
    const merged = acceptReply(before, sent, reply);
    this.seen = merged;
    if (merged !== before) copy.replace(merged);
    if (!sameSettings(before, merged)) this.parts.onSettingsArrived();
    const unsent = !sameDocuments(before, sent);
    const fault = leftOut(sent, reply).length > 0 ? OLD_SERVER : undefined;
    this.failures = 0;
    this.parts.onSynced();
    this.report({ busy: false, unsent, syncedAt: clock.now(), fault });
    this.after(unsent ? AFTER_EDIT_MS : LOOK_FOR_OTHERS_MS);
  }

  private fail({ problem, waitMs }: BackendError): void {
    if (problem.code === 'SIGNED_OUT') {
      this.parts.onSignedOut();
      return;
    }
    this.report({ busy: false, fault: problem.code === 'TOO_LARGE' ? TOO_LARGE : problem.message });
    this.after(Math.max(waitMs, backOffMs(++this.failures, LOOK_FOR_OTHERS_MS, FIRST_RETRY_MS)));
  }
}
