import { MAX_PRESETS } from './settings.ts';
import { PRESET_SLOTS, type Stamped, type StampedPresets } from './sync-document.ts';

type Slots = NonNullable<StampedPresets['slots']>;

/** An edit always outranks the value that it replaces, however slow this device's clock is. */
export function stampAfter(held: Stamped | undefined, now: number): number {
  return Math.max(now, (held?.at ?? -1) + 1);
}

function ascending(amounts: (number | null)[]): number[] {
  return [...new Set(amounts)].filter((amount) => amount !== null).sort((a, b) => a - b);
}

/** A list that came with no slots fills them in order. */
export function slotsOf({ value, at, slots }: StampedPresets): Slots {
  return slots ?? Object.fromEntries(PRESET_SLOTS.map((slot, index) => [slot, { value: value[index] ?? null, at }]));
}

export function presetsIn(slots: Slots): StampedPresets {
  const each = Object.values(slots);
  return { value: ascending(each.map(({ value }) => value)), at: Math.max(...each.map(({ at }) => at)), slots };
}

/** Stamps only the slots that change. A new amount takes the slot of one that goes, or else an empty one. */
export function withAmounts(held: StampedPresets, amounts: number[], now: number): StampedPresets {
  const slots = { ...slotsOf(held) };
  const added = ascending(amounts).filter((amount) => !held.value.includes(amount));
  const free = Object.entries(slots)
    .filter(
      ([, { value }], index, all) =>
        value === null || !amounts.includes(value) || all.findIndex(([, other]) => other.value === value) < index,
    )
    .sort(([, a], [, b]) => (a.value ?? Number.MAX_VALUE) - (b.value ?? Number.MAX_VALUE));
  for (const [index, [slot, before]] of free.entries()) {
    const value = added[index] ?? null;
    if (value !== before.value) slots[slot] = { value, at: stampAfter(held, now) };
  }
  return presetsIn(slots);
}

export interface PresetsEdit {
  /** `<staking mode>:<currency>` */
  key: string;
  /** The list that the trader started from: the defaults, if none is held. */
  shown: number[];
  amounts: number[];
}

/** Applies the difference, so that another device's edit which arrived meanwhile stays if there is room. */
export function editedPresets(
  held: StampedPresets | undefined,
  { shown, amounts }: PresetsEdit,
  now: number,
): StampedPresets {
  const from = held ?? { value: shown, at: 0 };
  const kept = from.value.filter((amount) => amounts.includes(amount) || !shown.includes(amount));
  const both = ascending([...kept, ...amounts.filter((amount) => !shown.includes(amount))]);
  return withAmounts(from, both.length > 0 && both.length <= MAX_PRESETS ? both : amounts, now);
}
