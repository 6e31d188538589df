import type { SyncedSettings, TacticTerms } from '@greenbook/contract';
import type { Market } from '@greenbook/domain';
import type { BetIntent } from '@greenbook/engine';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../../state/store.ts';
import { selectSettings } from '../../state/synced.ts';

export interface Tactic extends TacticTerms {
  id: string;
}

/** It is the defaults in Settings, and cannot be renamed or deleted. */
export const PLAIN = 'plain';
/** As many keys as fit a phone's width. */
export const MOST_TACTICS = 5;

const LAPSES = { trailing: false, persistence: 'LAPSE', fillOrKill: false } as const;

const STARTING: Record<string, TacticTerms> = {
  scalp: { ...LAPSES, name: 'Scalp', offsetTicks: 1, stopTicks: 4, greened: true },
  swing: { ...LAPSES, name: 'Swing', offsetTicks: 8, stopTicks: 6, trailing: true, greened: false },
};

function plainOf(settings: SyncedSettings): Tactic {
  return {
    id: PLAIN,
    name: 'Plain',
    offsetTicks: settings.defaultTickOffset,
    stopTicks: settings.defaultStopLossTicks,
    trailing: settings.trailingStop,
    greened: settings.offsetStake === 'greened',
    persistence: settings.defaultPersistence,
    fillOrKill: settings.defaultFillOrKill,
  };
}

/** The change of settings that saves a tactic. */
export function savingOf({ id, ...terms }: Tactic): Partial<SyncedSettings> {
  if (id !== PLAIN) return { tactics: { [id]: terms } };
  return {
    defaultTickOffset: terms.offsetTicks,
    defaultStopLossTicks: terms.stopTicks,
    trailingStop: terms.trailing,
    offsetStake: terms.greened ? 'greened' : 'equal',
    defaultPersistence: terms.persistence,
    defaultFillOrKill: terms.fillOrKill,
  };
}

export const selectTactics = createSelector(selectSettings, (settings): [Tactic, ...Tactic[]] => [
  plainOf(settings),
  ...Object.entries({ ...STARTING, ...settings.tactics }).flatMap(([id, terms]) =>
    terms && id !== PLAIN ? { ...terms, id } : [],
  ),
]);

/** The tactic last chosen in the market's sport. Away from a market it is Plain. */
export function useTactic(market: Pick<Market, 'sportId'> | undefined): Tactic {
  return useAppSelector((state) => {
    const tactics = selectTactics(state);
    return tactics.find(({ id }) => market && id === state.device.tacticBySport[market.sportId]) ?? tactics[0];
  });
}

export type BetOptions = Required<Pick<BetIntent, 'exits' | 'persistence' | 'fillOrKill'>>;

export function optionsOf({ offsetTicks, stopTicks, trailing, greened, persistence, fillOrKill }: Tactic): BetOptions {
  return { exits: { offsetTicks, stopTicks, trailing, greened }, persistence, fillOrKill };
}

const PERSISTENCE_WORDS = { LAPSE: '', PERSIST: 'keep in play', MARKET_ON_CLOSE: 'take SP' };

/** "greened offset 1, stop 4" */
export function tacticWords({ offsetTicks, stopTicks, trailing, greened, persistence, fillOrKill }: Tactic): string {
  const parts = [
    offsetTicks > 0 && `${greened ? 'greened ' : ''}offset ${offsetTicks}`,
    stopTicks > 0 && `${trailing ? 'trailing ' : ''}stop ${stopTicks}`,
    fillOrKill ? 'fill or kill' : PERSISTENCE_WORDS[persistence],
  ];
  return parts.filter(Boolean).join(', ') || 'no offset or stop';
}

const PERSISTENCE_MARKS = { LAPSE: '', PERSIST: 'keep', MARKET_ON_CLOSE: 'SP' };

/** The same for a key: "+1 −4" is an offset of one tick and a stop of four. */
export function tacticMarks({ offsetTicks, stopTicks, persistence, fillOrKill }: Tactic): string {
  const marks = [
    offsetTicks > 0 && `+${offsetTicks}`,
    stopTicks > 0 && `−${stopTicks}`,
    fillOrKill ? 'FoK' : PERSISTENCE_MARKS[persistence],
  ];
  return marks.filter(Boolean).join(' ') || 'no exits';
}
