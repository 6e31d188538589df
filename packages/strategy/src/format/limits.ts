export const STRATEGY_LIMITS = {
  characters: 32_000,
  rules: 20,
  /** In the whole strategy, groups included. */
  conditions: 100,
  /** Groups within groups. */
  depth: 5,
  actionsInRule: 5,
  firings: 100,
  nameLength: 40,
} as const;
