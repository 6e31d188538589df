import type { Market } from '@greenbook/domain';
import { useMemo, useSyncExternalStore } from 'react';
import { type Desk, useDesk } from '../../trading/desk.ts';

export type Paper = NonNullable<Desk['paper']>;

const NEVER_CHANGES = () => () => {};

/** A plain value read from the paper exchange, kept current. Undefined in live trading. */
export function usePaper<T extends string | number | boolean>(read: (paper: Paper) => T): T | undefined {
  const { paper } = useDesk();
  return useSyncExternalStore(paper?.subscribe ?? NEVER_CHANGES, () => paper && read(paper));
}

/** Closed markets whose runs, or dead heat, the trader has yet to give. */
export function useAwaitingResult(): Market[] {
  const { paper } = useDesk();
  const ids = usePaper((exchange) =>
    exchange
      .awaitingResult()
      .map(({ marketId }) => marketId)
      .join(),
  );
  return useMemo(() => (paper && ids ? paper.awaitingResult() : []), [paper, ids]);
}
