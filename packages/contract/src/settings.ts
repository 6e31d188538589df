import { z } from 'zod';

export const MAX_PRESETS = 6;

function whole(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const MAX_TACTIC_NAME = 10;

const persistence = z.enum(['LAPSE', 'PERSIST', 'MARKET_ON_CLOSE']);

/** What goes with each bet. Its stake stays on the device, with the currency and staking mode that it is in. */
export const tacticSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(MAX_TACTIC_NAME, `Use ${MAX_TACTIC_NAME} letters at most.`),
  offsetTicks: whole(0, 50),
  stopTicks: whole(0, 50),
  trailing: z.boolean(),
  greened: z.boolean(),
  persistence,
  fillOrKill: z.boolean(),
});

export type TacticTerms = z.infer<typeof tacticSchema>;

/**
 * The settings that follow a trader between devices. Practice mode, one-click and credentials are not here, so that
 * another device can never switch this one to real money. A `z.record` is merged entry by entry; to let an entry be
 * removed, make its value nullable.
 */
export const syncedSettingsSchema = z.object({
  stakingMode: z.enum(['fixed', 'liabilityFixed', 'percentBalance']),
  /** Keyed `<staking mode>:<currency>`, so that 10 pounds never becomes 10%. In hundredths. */
  stakePresets: z.record(
    z.string().regex(/^(fixed|liabilityFixed|percentBalance):[A-Z]{3}$/),
    z.array(z.int().positive()).min(1).max(MAX_PRESETS),
  ),
  defaultTickOffset: whole(0, 50),
  defaultStopLossTicks: whole(0, 50),
  trailingStop: z.boolean(),
  offsetDirection: z.enum(['profit', 'higherLay']),
  offsetStake: z.enum(['equal', 'greened']),
  defaultPersistence: persistence,
  defaultFillOrKill: z.boolean(),
  /** By id. Null for one that was deleted. */
  tactics: z.record(z.string().regex(/^[\w-]{1,40}$/), tacticSchema.nullable()),
  refreshMs: whole(200, 5000),
  oneClickMaxRiskMultiple: whole(1, 100_000),
  oneClickMaxTicksThrough: whole(0, 350),
  stopMaxSpreadTicks: whole(1, 350),
  stopPauseAfterSuspensionMs: whole(0, 60_000),
  stopAlertAfterWaitingMs: whole(1000, 120_000),
  stopSlippageTicks: whole(0, 50),
  stopMaxRepricings: whole(0, 10),
  cashOutSlippageTicks: whole(0, 50),
  greenRacesSeconds: whole(0, 3600),
  /** The most that one market may stand to lose, in minor units, keyed by currency. Null for no cap. */
  marketCaps: z.record(z.string().regex(/^[A-Z]{3}$/), z.int().positive().nullable()),
  /** Each strategy's file, by its id. Null once deleted. Whether one runs is its engine's record, and never syncs. */
  strategies: z.record(z.uuid(), z.string().max(32_000).nullable()),
  /** The same for all markets together. */
  accountCaps: z.record(z.string().regex(/^[A-Z]{3}$/), z.int().positive().nullable()),
  maxTransactionsPerHour: whole(10, 100_000),
});

export type SyncedSettings = z.infer<typeof syncedSettingsSchema>;
