import type { Jurisdiction } from '@greenbook/betfair';
import { SPORT } from '@greenbook/domain';
import type { MarketSort } from '@greenbook/engine';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LadderColumn = 'traded' | 'hedge' | 'queue';

/** Settings that stay on this device. */
export interface DeviceSettings {
  practiceMode: boolean;
  /** The app was entered without an account, and opens that way again. */
  practiceOnly: boolean;
  /** The daily loss limit last seen in practice, until it has been offered for live trading. */
  practiceLossLimit: number | null;
  /** The one last seen with real money on this device's own engine. */
  liveLossLimit: number | null;
  /** The address of the host that has been offered this device's limits. */
  limitsOfferedTo: string | null;
  oneClick: boolean;
  jurisdiction: Jurisdiction;
  /** A key names the app, and is no use without the token. */
  appKey: string;
  practiceKey: string;
  theme: 'system' | 'dark' | 'light';
  /** The chosen stake for each `<staking mode>:<currency>`, with `:<tactic>` for all but Plain, in hundredths. */
  stakes: Record<string, number>;
  marketView: 'grid' | 'ladder';
  ladderColumns: LadderColumn[];
  leftHanded: boolean;
  compactLadder: boolean;
  /** The ladder recentres itself while no finger is on the screen. */
  ladderFollows: boolean;
  /** The id of the tactic last chosen in each sport. */
  tacticBySport: Record<string, string>;
  sounds: boolean;
  /** The Markets tab shows this filter, or with null this sport. */
  filterId: string | null;
  sportId: string;
  marketSort: MarketSort;
  groupByEvent: boolean;
}

const initialState: DeviceSettings = {
  practiceMode: false,
  practiceOnly: false,
  practiceLossLimit: null,
  liveLossLimit: null,
  limitsOfferedTo: null,
  oneClick: false,
  jurisdiction: 'international',
  appKey: '',
  practiceKey: '',
  theme: 'system',
  stakes: {},
  marketView: 'grid',
  ladderColumns: ['traded'],
  leftHanded: false,
  compactLadder: false,
  ladderFollows: false,
  tacticBySport: {},
  sounds: true,
  filterId: null,
  sportId: SPORT.soccer,
  marketSort: 'startTime',
  groupByEvent: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceSettings>>) => ({ ...state, ...payload }),
  },
});

export const { deviceChanged } = deviceSlice.actions;
