import { readFileSync } from 'node:fs';
import { registerHooks } from 'node:module';

/** Bugs that show the soak can fail. Each rewrites a line of the engine as it is loaded. */
export const PLANTED_BUGS = {
  'resend-after-timeout': {
    file: 'orders/sender.ts',
    right: 'bets.forEach(({ id }, index) => {',
    wrong:
      "if (outcomes[0]?.status === 'unknown') void this.place(bets, { book, marketVersion }); else bets.forEach(({ id }, index) => {",
  },
  'send-before-storing': {
    file: 'orders/sender.ts',
    right: "if (!(await core.store.commit())) return 'JOURNAL_WRITE_FAILED';",
    wrong: 'void core.store.commit();',
  },
  'trust-late-reports': {
    file: 'bets/merge.ts',
    right: 'overrules ? progressOf(report) : join(bet, report)',
    wrong: 'progressOf(report)',
  },
  'stop-leaves-offset': {
    file: 'exits/stop-closer.ts',
    right: '[...entries.filter(isResting), ...exits, ...others]',
    wrong: '[...entries.filter(isResting), ...others]',
  },
  'restart-forgets-stops': { file: 'recovery.ts', right: 'plans.restore(saved.plan);', wrong: '' },
} as const;

export type PlantedBug = keyof typeof PLANTED_BUGS;

/** Call it before the engine is imported. */
export function plant(bug: PlantedBug): void {
  const { file, right, wrong } = PLANTED_BUGS[bug];
  registerHooks({
    load(url, context, nextLoad) {
      const loaded = nextLoad(url, context);
      if (!url.endsWith(`/engine/src/${file}`)) return loaded;
      const source = readFileSync(new URL(url), 'utf8');
      if (!source.includes(right)) throw new Error(`${bug} cannot be planted: ${file} has changed.`);
      return { ...loaded, source: source.replace(right, wrong) };
    },
  });
}
