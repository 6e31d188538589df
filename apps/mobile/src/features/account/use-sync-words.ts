import { useAppSelector } from '../../state/store.ts';
import { useNow } from '../../state/use-now.ts';
import { useDesk } from '../../trading/desk.ts';
import type { SoftTone } from '../../ui/tag.tsx';
import type { SyncStatus } from './syncer.ts';

interface SyncWords {
  label: string;
  tone: SoftTone;
  detail: string;
}

export function useSyncWords({ busy, unsent, syncedAt, fault }: SyncStatus): SyncWords {
  const { format } = useDesk();
  const now = useNow(60_000);
  const online = useAppSelector(({ session }) => session.online);
  if (!online)
    return {
      label: 'Offline',
      tone: 'warning',
      detail: 'Edits are kept on this device, and sync when it is back online.',
    };
  if (fault !== undefined)
    return { label: 'Not synced', tone: 'warning', detail: `${fault} Edits are kept on this device.` };
  if (busy || unsent || syncedAt === undefined)
    return { label: 'Syncing', tone: 'neutral', detail: 'Checking for changes' };
  return { label: 'Synced', tone: 'good', detail: `Last checked ${format.when(syncedAt, now)}` };
}
