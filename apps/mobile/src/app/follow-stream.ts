import { type BetfairLink, explainStreamFault } from '@greenbook/betfair';
import { sessionChanged } from '../state/session.ts';
import type { AppStore } from '../state/store.ts';
import { toastShown } from '../state/toasts.ts';

/** Faults that last until the trader does something. */
const NEEDS_THE_TRADER = /^(NOT_AUTHORIZED|MAX_CONNECTION_LIMIT_EXCEEDED|INVALID_APP_KEY|CERTIFICATE_.*)$/;

/** Keeps the store saying why prices are polled, and tells once of a cause that will not pass. The result ends that. */
export function followStream(store: AppStore, link: BetfairLink | undefined): () => void {
  const told = new Set<string>();

  function mirror(): void {
    const fault = link?.streamStatus().fault;
    if (fault?.code === store.getState().session.whyPolled?.code) return;
    const whyPolled = fault && { code: fault.code, message: `Prices are polled. ${explainStreamFault(fault)}` };
    store.dispatch(sessionChanged({ whyPolled }));
    if (!whyPolled || !NEEDS_THE_TRADER.test(whyPolled.code) || told.has(whyPolled.code)) return;
    told.add(whyPolled.code);
    store.dispatch(toastShown({ tone: 'warning', ...whyPolled }));
  }

  mirror();
  const stop = link?.onStreamStatus(mirror);
  return () => {
    stop?.();
    store.dispatch(sessionChanged({ whyPolled: undefined }));
  };
}
