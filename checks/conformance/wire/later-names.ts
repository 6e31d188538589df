// What the exchange documents, or sends, beyond its published interface definitions.

/** Each type's added fields, in the definitions' own notation. */
export const LATER_FIELDS: Record<string, Record<string, string>> = {
  MarketFilter: { betDelayModels: 'set(string)' },
  MarketDescription: { betDelayModels: 'list(string)' },
  MarketBook: { betDelayModels: 'list(string)', suspendReason: 'string' },
  // The definitions misspell it with a capital.
  Match: { size: 'Size' },
  'listCurrentOrders request': { includeItemDescription: 'bool', includeSourceId: 'bool' },
  CurrentOrderSummary: { currentItemDescription: 'CurrentItemDescription' },
  CurrentItemDescription: { marketVersion: 'MarketVersion' },
  'stream MarketDefinition': { betDelayModels: 'list(string)', suspendReason: 'string' },
  IdentityReply: { token: 'string', product: 'string', status: 'string', error: 'string', lastLoginDate: 'string' },
};

/** Each enumeration's added values. */
export const LATER_VALUES: Record<string, string[]> = {
  ExecutionReportErrorCode: [
    'INVALID_PROFIT_RATIO',
    'NO_CHANGE',
    'EVENT_EXPOSURE_LIMIT_EXCEEDED',
    'EVENT_MATCHED_EXPOSURE_LIMIT_EXCEEDED',
    'EVENT_BLOCKED',
  ],
  InstructionReportErrorCode: ['INVALID_PROFIT_RATIO'],
};
