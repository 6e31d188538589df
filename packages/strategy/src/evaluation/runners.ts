import { type RunnerBook, sameRunner } from '@greenbook/domain';
import { sortBy } from 'remeda';
import type { RunnerChoice } from '../format/strategy.ts';
import { isHolding, unmatchedOn } from './holding.ts';
import { priceOf, type Situation } from './situation.ts';

/** Some cards put the trap or cloth number before the name. */
const plainName = (name: string): string =>
  name
    .replace(/^\d+\.\s+/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** The runners that a rule looks at. A non-runner keeps its place on the card, and is never chosen. */
export function chosenRunners(choice: RunnerChoice, at: Situation): RunnerBook[] {
  const active = at.book.runners.filter((runner) => runner.status === 'ACTIVE');
  const among = (listed: Situation['market']['runners']): RunnerBook[] =>
    active.filter((runner) => listed.some((each) => sameRunner(each, runner)));
  switch (choice.type) {
    case 'each':
      return active;
    case 'rank': {
      const priced = active.filter((runner) => priceOf(at, runner, 'back') !== undefined);
      return sortBy(priced, (runner) => priceOf(at, runner, 'back') as number).slice(choice.from - 1, choice.to);
    }
    case 'card':
      return among(at.market.runners.slice(choice.position - 1, choice.position));
    case 'name':
      return among(at.market.runners.filter(({ name }) => plainName(name) === plainName(choice.name)));
    case 'held':
      return at.bets.length === 0 ? [] : active.filter((each) => isHolding(at, each) || unmatchedOn(at, each) > 0);
    case 'picked':
      return among(choice.runners);
  }
}
