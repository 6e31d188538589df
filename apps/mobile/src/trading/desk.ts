import type { Desk as WiredDesk } from '@greenbook/desk';
import type { HostLink } from '@greenbook/host-link';
import { createContext, use } from 'react';
import type { Format } from '../state/format.ts';
import type { PriceFrames } from './prices/price-frames.ts';

/** All that the screens trade through. A change of mode, account or prices builds a new one. */
export interface Desk extends WiredDesk {
  format: Format;
  frames: PriceFrames;
  /** Where the engine runs on the trader's host. */
  host?: Pick<HostLink, 'call'>;
}

export const DeskContext = createContext<Desk | undefined>(undefined);

export function useDesk(): Desk {
  const desk = use(DeskContext);
  if (!desk) throw new Error('No desk is open.');
  return desk;
}
