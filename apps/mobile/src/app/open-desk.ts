import type { BetfairLink } from '@greenbook/betfair';
import { accountOf, type DeskPlan, type OpenDesk, openDesk } from '@greenbook/desk';
import type { Policy } from '@greenbook/engine';
import { startOfDay } from 'date-fns/startOfDay';
import { systemClock as clock } from '../platform/clock.ts';
import { newId } from '../platform/ids.ts';
import { locale } from '../platform/locale.ts';
import type { Storage } from '../platform/storage.ts';
import { createFormat } from '../state/format.ts';
import type { Desk } from '../trading/desk.ts';
import { PriceFrames } from '../trading/prices/price-frames.ts';

export interface DeviceDesk extends OpenDesk {
  desk: Desk;
  link: BetfairLink | undefined;
}

/** A desk on this device's clock, storage and locale. */
export async function openDeviceDesk(
  plan: DeskPlan,
  storage: Storage,
  policyFor: (currency: string) => Policy,
): Promise<DeviceDesk> {
  const { currency } = accountOf(plan).stakeRules;
  const format = createFormat(locale, currency);
  const open = await openDesk(plan, {
    clock,
    newId,
    format,
    startOfDay: (time) => startOfDay(time).getTime(),
    policy: policyFor(currency),
    store: (name) => storage.store(name),
  });
  return {
    ...open,
    desk: { ...open.desk, format, frames: new PriceFrames(open.desk, clock) },
    link: 'link' in plan ? plan.link : undefined,
  };
}
