import { MemoryJournal } from '@greenbook/engine';
import { useSyncExternalStore } from 'react';
import { systemClock } from '../../platform/clock.ts';
import { damageFound } from '../../state/damage.ts';
import { useServices } from '../../state/services.ts';
import { useAppDispatch } from '../../state/store.ts';
import { type Desk, useDesk } from '../desk.ts';
import { priceScope } from '../price-history/use-price-history.ts';
import { Pins } from './pins.ts';

const pinsOfDesks = new WeakMap<Desk, Pins>();

/** The desk's pins. Each source of prices and each mode has its own, and a replay's are not kept. */
export function usePins(): Pins {
  const desk = useDesk();
  const { storage } = useServices();
  const dispatch = useAppDispatch();
  const known = pinsOfDesks.get(desk);
  if (known) return known;
  const { engine, feed, replay } = desk;
  const journal = replay ? new MemoryJournal() : storage.store(`pins:${priceScope(desk)}`);
  const pins = new Pins({
    engine,
    feed,
    journal,
    now: () => systemClock.now(),
    onDamage: () => dispatch(damageFound(['a pinned market'])),
  });
  pinsOfDesks.set(desk, pins);
  return pins;
}

export function usePinnedIds(): string[] {
  const pins = usePins();
  return useSyncExternalStore(pins.subscribe, () => pins.marketIds);
}
