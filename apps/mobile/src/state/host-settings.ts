import type { SyncedSettings } from '@greenbook/contract';
import type { Policy } from '@greenbook/engine';
import { type PolicyChanges, policyChanges } from '@greenbook/host-link';
import type { Middleware } from '@reduxjs/toolkit';
import { isEmpty, keys, omit, pick } from 'remeda';
import type { ThunkExtra } from './desk-api.ts';
import { faultOf } from './fault.ts';
import { settingsEdited } from './synced.ts';
import { toastShown } from './toasts.ts';

/** The settings that have the same name in the policy. The caps are kept by currency here. */
const SHARED = keys(omit(policyChanges.shape, ['marketCap', 'accountCap']));

export function settingsFrom(policy: Policy, currency: string): Partial<SyncedSettings> {
  return {
    ...pick(policy, SHARED),
    marketCaps: { [currency]: policy.marketCap ?? null },
    accountCaps: { [currency]: policy.accountCap ?? null },
  };
}

function policyChangesIn(edit: Partial<SyncedSettings>, currency: string): PolicyChanges {
  return {
    ...pick(edit, SHARED),
    ...(edit.marketCaps && { marketCap: edit.marketCaps[currency] }),
    ...(edit.accountCaps && { accountCap: edit.accountCaps[currency] }),
  };
}

/** While a host's desk is open, an edit of a limit or a safeguard goes to the host, and shows once the host has it. */
export function editHostSettings({ desk }: ThunkExtra): Middleware {
  return (store) => (next) => (action) => {
    const open = settingsEdited.match(action) && desk();
    if (!open || !open.host) return next(action);
    const changes = policyChangesIn(action.payload, open.account.stakeRules.currency);
    if (!isEmpty(changes)) {
      open.host.call('setPolicy', changes).catch((error: unknown) => {
        store.dispatch(toastShown({ tone: 'bad', message: `The setting is unchanged. ${faultOf(error).message}` }));
      });
    }
    const own = omit(action.payload, [...SHARED, 'marketCaps', 'accountCaps']);
    return isEmpty(own) ? undefined : next({ ...action, payload: own });
  };
}
