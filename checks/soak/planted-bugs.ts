import { readFileSync } from 'node:fs';
import { registerHooks } from 'node:module';
import type { PromiseName } from './witness.ts';

/** Bugs that show the soak can fail. Each rewrites a line of the engine or the host as it is loaded, and breaks a promise. */
export const PLANTED_BUGS = {
  'resend-after-timeout': {
    file: 'orders/sender.ts',
    right: 'bets.forEach(({ id }, index) => {',
    wrong:
      "if (outcomes[0]?.status === 'unknown') void this.place(bets, { marketId, marketVersion }); else bets.forEach(({ id }, index) => {",
    breaks: 'one-bet-a-tap',
  },
  'send-before-storing': {
    file: 'orders/sender.ts',
    right: '!(await context.store.commit())',
    wrong: 'void context.store.commit()',
    breaks: 'stored-first',
  },
  'trust-late-reports': {
    file: 'bets/merge.ts',
    right: 'overrules ? progressOf(report) : join(bet, report)',
    wrong: 'progressOf(report)',
    breaks: 'ledger',
  },
  'stop-leaves-offset': {
    file: 'exits/stop-close.ts',
    right: " || ids.has(bet.parentId ?? '')",
    wrong: '',
    breaks: 'clear-way',
  },
  'restart-forgets-stops': {
    file: 'assembly.ts',
    right: 'brackets.restore(saved.bracket)',
    wrong: 'brackets.restore([])',
    breaks: 'protected',
  },
  'close-ignores-shown-terms': {
    file: 'closing/trader-closes.ts',
    right: 'const { marketId, goal, shown } = intent;\n    const changed',
    wrong:
      'intent = { ...intent, shown: shownTerms(planClose(moment, intent.goal, moment), moment.book.version) };\n const { marketId, goal, shown } = intent;\n const changed',
    breaks: 'shown-terms',
  },
  'hedge-leaves-exits': {
    file: 'closing/trader-closes.ts',
    right: '!runner || sameRunner(runner, bet)',
    wrong: '!runner',
    breaks: 'clear-way',
  },
  'moved-close-keeps-stake': {
    file: 'orders/amending.ts',
    right: 'if (bet.sizedAt !== undefined) return traderCloses',
    wrong: 'if (false) return traderCloses',
    breaks: 'no-reversal',
  },
  'rule-takes-any-price': {
    file: 'rules/rule-watch.ts',
    right: 'fair.taking() : fair.offering()',
    wrong: 'fair.taking() : fair.atAnyPrice()',
    breaks: 'fair-price',
  },
  'rule-gives-up': {
    file: 'triggers/triggers.ts',
    right: "if (ending?.status === 'sent')",
    wrong: "if (guard.type === 'rule') this.apply(run, 'closed'); else if (ending?.status === 'sent')",
    breaks: 'rules-persist',
  },
  'guarded-while-held-up': {
    file: 'exits/stops.ts',
    right: '!reason && moment && canClose(',
    wrong: 'moment && canClose(',
    breaks: 'guarded',
  },
  'pennies-move-a-stop': {
    file: 'markets/fair-price.ts',
    right: '>= least',
    wrong: '>= 1',
    breaks: 'guarded',
  },
  'dutch-passes-limits': {
    file: 'gate/check-bet.ts',
    right: 'limitRefusal(state, alone, format)',
    wrong: "intent.origin === 'dutch' ? undefined : limitRefusal(state, alone, format)",
    breaks: 'limits-hold',
  },
  'limit-refuses-a-close': {
    file: 'gate/limits.ts',
    right: 'export function addsRisk(state: EngineState, proposal: Proposal): boolean {',
    wrong: 'export function addsRisk(state, proposal) { return true;',
    breaks: 'closes-pass',
  },
  'host-obeys-late-taps': {
    inHost: true,
    file: 'link/device-session.ts',
    right: 'expiresAt, action: data',
    wrong:
      'expiresAt: expiresAt > this.desk.feed.timeOfDay() - 15_000 ? this.desk.feed.timeOfDay() + 1 : 0, action: data',
    breaks: 'link',
  },
  'host-obeys-repeats': {
    inHost: true,
    file: 'link/device-session.ts',
    right: 'this.desk.engine.send({ id: ',
    wrong: 'this.desk.engine.send({ id: this.clock.now() + ',
    breaks: 'commands',
  },
  'restart-forgets-firings': {
    file: 'strategies/strategies.ts',
    right: 'dealings.restore(saved.dealings)',
    wrong: 'dealings.restore(saved.dealings.map((record) => ({ ...record, fired: [] })))',
    breaks: 'strategy-entries',
  },
  'strategy-passes-budget': {
    file: 'strategies/entries.ts',
    right: 'const left = budgetLeft(run);',
    wrong: 'const left = Infinity;',
    breaks: 'strategy-limits',
  },
} as const satisfies Record<string, { inHost?: true; file: string; right: string; wrong: string; breaks: PromiseName }>;

export type PlantedBug = keyof typeof PLANTED_BUGS;

/** Call it before the engine is imported. */
export function plant(bug: PlantedBug): void {
  const { file, right, wrong } = PLANTED_BUGS[bug];
  registerHooks({
    load(url, context, nextLoad) {
      const loaded = nextLoad(url, context);
      if (!url.endsWith(`/${'inHost' in PLANTED_BUGS[bug] ? 'host' : 'engine'}/src/${file}`)) return loaded;
      const source = readFileSync(new URL(url), 'utf8');
      if (!source.includes(right)) throw new Error(`${bug} cannot be planted: ${file} has changed.`);
      return { ...loaded, source: source.replace(right, wrong) };
    },
  });
}
