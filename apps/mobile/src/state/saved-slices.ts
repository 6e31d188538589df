import { JURISDICTIONS } from '@greenbook/betfair';
import { salvageDocument } from '@greenbook/contract';
import { keys } from 'remeda';
import { z } from 'zod';
import { type DeviceSettings, deviceSlice } from './device.ts';
import { recentSlice } from './recent.ts';
import type { AppState } from './store.ts';

/** What was sound in a saved slice, and the trader's words for what was not. */
export interface Salvaged<State> {
  state: State;
  lost: string[];
}

/** "defaultStopLossTicks" reads "default stop loss ticks". */
function inWords(name: string): string {
  return name.replace(/[a-z](?=[A-Z])/g, '$& ').toLowerCase();
}

function synced(stored: unknown): Salvaged<AppState['synced']> {
  const { document, damaged } = salvageDocument(stored);
  if (typeof stored !== 'object' || stored === null)
    return { state: document, lost: ['your betting settings, caps and filters'] };
  const lost = damaged.map((path) => {
    const [group = '', key] = path.split('.');
    if (group === 'filters' && key) return 'a filter';
    return group === 'settings' && key ? `the setting "${inWords(key)}"` : `your ${inWords(group)}`;
  });
  return { state: document, lost };
}

/** Any other setting only has to be of its default's type. */
const DEVICE_CHECKS: { [Name in keyof DeviceSettings]?: z.ZodType<DeviceSettings[Name]> } = {
  jurisdiction: z.enum(keys(JURISDICTIONS)),
  theme: z.enum(['system', 'dark', 'light']),
  stakes: z.record(z.string(), z.number()),
  tacticBySport: z.record(z.string(), z.string()),
  marketView: z.enum(['grid', 'ladder']),
  ladderColumns: z.array(z.enum(['traded', 'hedge', 'queue'])),
  filterId: z.string().nullable(),
  marketSort: z.enum(['startTime', 'volume']),
};

/** Damage must never be what switches a device to real money. */
function device(stored: unknown): Salvaged<DeviceSettings> {
  const defaults = deviceSlice.getInitialState();
  const saved = z.record(z.string(), z.unknown()).safeParse(stored).data;
  if (!saved)
    return {
      state: { ...defaults, practiceMode: true },
      lost: ["this device's settings (it is now in practice mode)"],
    };
  const state = { ...defaults, practiceMode: true };
  const lost: string[] = [];
  for (const [name, initial] of Object.entries(defaults)) {
    const value = saved[name];
    // A setting that is newer than the saved copy takes its default.
    if (value === undefined) continue;
    const sameType = initial === null || (value !== null && typeof value === typeof initial);
    if (DEVICE_CHECKS[name as keyof DeviceSettings]?.safeParse(value).success ?? sameType)
      Object.assign(state, { [name]: value });
    else lost.push(`the setting "${inWords(name)}"`);
  }
  return { state, lost };
}

const recentMarkets = z.array(
  z.looseObject({
    marketId: z.string(),
    eventName: z.string(),
    marketName: z.string(),
    openedAt: z.number(),
    market: z.looseObject({ event: z.looseObject({}), runners: z.array(z.looseObject({})) }).optional(),
  }),
);

function recent(stored: unknown): Salvaged<AppState['recent']> {
  const lists = z.record(z.string(), recentMarkets).safeParse(stored).data;
  return { state: { ...recentSlice.getInitialState(), ...lists }, lost: lists ? [] : ['your recent markets'] };
}

/** How each slice that is saved is read back. Undefined stands for a record that cannot be read at all. */
export const SAVED_SLICES = { synced, device, recent };
