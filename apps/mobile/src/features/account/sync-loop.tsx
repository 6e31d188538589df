import { useEffect } from 'react';
import { useAppSelector } from '../../state/store.ts';
import { useSyncAccount } from './use-sync-account.ts';

/** Syncs for as long as it is mounted. */
export function SyncLoop(): null {
  const account = useSyncAccount();
  const online = useAppSelector(({ session }) => session.online);
  const foreground = useAppSelector(({ session }) => session.foreground);
  useEffect(() => {
    account?.setConditions(online, foreground);
    return () => account?.setConditions(false, false);
  }, [account, online, foreground]);
  return null;
}
