import { MalformedMessage, type MarketDefinition } from './messages.ts';

export const MARKET_STATUSES = ['INACTIVE', 'OPEN', 'SUSPENDED', 'CLOSED'] as const;
export const RUNNER_STATUSES = ['ACTIVE', 'WINNER', 'LOSER', 'PLACED', 'REMOVED', 'REMOVED_VACANT', 'HIDDEN'] as const;

const FIELD_TYPES = Object.entries({
  inPlay: 'boolean',
  complete: 'boolean',
  runnersVoidable: 'boolean',
  crossMatching: 'boolean',
  betDelay: 'number',
  version: 'number',
  numberOfWinners: 'number',
  marketTime: 'string',
  suspendReason: 'string',
}) as [keyof MarketDefinition, string][];

/** Checks the fields that reach the book. Without a schema library, since a busy market resends all its runners often. */
export function checkDefinition(definition: MarketDefinition): void {
  if (!MARKET_STATUSES.includes(definition.status)) throw new MalformedMessage('market status');
  for (const [field, type] of FIELD_TYPES) {
    if (definition[field] != null && typeof definition[field] !== type) throw new MalformedMessage(field);
  }
  if (!Array.isArray(definition.betDelayModels ?? [])) throw new MalformedMessage('betDelayModels');
  if (!Array.isArray(definition.runners ?? [])) throw new MalformedMessage('list of runners');
  for (const { status, adjustmentFactor } of definition.runners ?? []) {
    if (!RUNNER_STATUSES.includes(status)) throw new MalformedMessage('runner status');
    if (typeof (adjustmentFactor ?? 0) !== 'number') throw new MalformedMessage('adjustmentFactor');
  }
}
