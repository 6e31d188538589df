import { TimedCancels } from './cancels.ts';
import { StrategyCloses } from './closes.ts';
import { Dealings } from './dealings.ts';
import { StrategyEntries } from './entries.ts';
import { Firings } from './firings.ts';
import { StrategyResults } from './results.ts';
import { Runs } from './runs.ts';
import { Strategies } from './strategies.ts';
import { StrategyWatches } from './watches.ts';

type PartsOf<Part extends new (parts: never) => unknown> = Omit<
  ConstructorParameters<Part>[0],
  'runs' | 'dealings' | 'entries' | 'cancels' | 'firings'
>;

type EngineParts = PartsOf<typeof TimedCancels> &
  PartsOf<typeof StrategyCloses> &
  PartsOf<typeof StrategyEntries> &
  PartsOf<typeof StrategyResults> &
  PartsOf<typeof Firings> &
  PartsOf<typeof StrategyWatches>;

export interface StrategyAssembly {
  strategies: Strategies;
  strategyCloses: StrategyCloses;
  timedCancels: TimedCancels;
}

/** Builds the parts that run strategies, on the rest of the engine. */
export function assembleStrategies(engine: EngineParts): StrategyAssembly {
  const runs = new Runs(engine);
  const kept = { ...engine, runs, dealings: new Dealings({ ...engine, runs }), cancels: new TimedCancels(engine) };
  const firings = new Firings({ ...kept, entries: new StrategyEntries(kept) });
  const watches = new StrategyWatches({ ...kept, firings });
  return {
    strategies: new Strategies({ ...kept, watches, results: new StrategyResults(kept) }),
    strategyCloses: new StrategyCloses(kept),
    timedCancels: kept.cancels,
  };
}
