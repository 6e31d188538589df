import type { Market, Sizing, StakeRules, StakingMode } from '@greenbook/domain';
import { deviceChanged } from '../../state/device.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { selectSettings } from '../../state/synced.ts';
import { useDesk } from '../desk.ts';
import { PLAIN, useTactic } from './tactics.ts';

export const STAKING_MODES = [
  { value: 'fixed', label: 'Stake' },
  { value: 'liabilityFixed', label: 'Liability' },
  { value: 'percentBalance', label: '% of balance' },
] as const;

/** The characters that fit a key of a thumb's width, in large text. */
const KEY_LENGTH = 4;

function defaultPresets(mode: StakingMode, { minStake }: StakeRules): number[] {
  return mode === 'percentBalance' ? [50, 100, 200, 500, 1000] : [2, 5, 10, 25, 50].map((times) => times * minStake);
}

export interface StakeChoice {
  /** The staking mode and the chosen amount. */
  sizing: Sizing;
  presets: number[];
  /** Where the presets of this mode and currency are kept. */
  presetKey: string;
  choose(amount: number): void;
  /** An amount as this mode shows it: £10, 2.5%. */
  label(amount: number): string;
  /** The same on a preset's key, where the currency's symbol gives way before a figure is cut. */
  keyLabel(amount: number): string;
}

/** The current stake, shared by everything that sizes a bet. In a market, each tactic remembers its own. */
export function useStake(market?: Pick<Market, 'sportId'>): StakeChoice {
  const { account, format } = useDesk();
  const dispatch = useAppDispatch();
  const { stakingMode: mode, stakePresets } = useAppSelector(selectSettings);
  const stakes = useAppSelector(({ device }) => device.stakes);
  const presetKey = `${mode}:${account.stakeRules.currency}`;
  const presets = stakePresets[presetKey] ?? defaultPresets(mode, account.stakeRules);
  const tactic = useTactic(market).id;
  const stakeKey = tactic === PLAIN ? presetKey : `${presetKey}:${tactic}`;
  const chosen = stakes[stakeKey] ?? stakes[presetKey];
  const label = (amount: number): string => {
    if (mode === 'percentBalance') return `${format.plain(amount)}%`;
    return amount % 100 === 0 ? format.volume(amount) : format.money(amount);
  };
  const bare = mode !== 'percentBalance' && presets.some((amount) => label(amount).length > KEY_LENGTH);
  return {
    // A stake that is no longer a preset would be used without showing anywhere.
    sizing: { mode, amount: chosen !== undefined && presets.includes(chosen) ? chosen : Math.min(...presets) },
    presets,
    presetKey,
    choose: (amount) => dispatch(deviceChanged({ stakes: { ...stakes, [stakeKey]: amount } })),
    label,
    keyLabel: bare ? format.plain : label,
  };
}
