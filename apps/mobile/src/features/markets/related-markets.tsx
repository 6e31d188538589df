import type { Market } from '@greenbook/domain';
import type { ReactElement } from 'react';
export function RelatedMarkets(_: { market: Market }): ReactElement | null {
  return null;
}
