import { accountOperations, heartbeat } from './account.ts';
import { cancelOrders, replaceOrders, updateOrders } from './amend-orders.ts';
import { catalogueOperations } from './catalogue.ts';
import { listClearedOrders } from './cleared-orders.ts';
import { listCurrentOrders, listMarketProfitAndLoss } from './current-orders.ts';
import { listMarketBook, listRunnerBook } from './market-book.ts';
import type { ApiError, Operation } from './operation.ts';
import { placeOrders } from './place-orders.ts';

export interface Api {
  prefix: string;
  operations: Map<string, Operation>;
  exception: string;
  messagePrefix: string;
  /** Each error code's number in the interface definition. */
  errorIds: Record<string, number>;
}

const BETTING: Api = {
  prefix: 'SportsAPING/v1.0/',
  operations: new Map(
    Object.entries({
      ...catalogueOperations,
      listMarketBook,
      listRunnerBook,
      placeOrders,
      cancelOrders,
      replaceOrders,
      updateOrders,
      listCurrentOrders,
      listClearedOrders,
      listMarketProfitAndLoss,
    }),
  ),
  exception: 'APINGException',
  messagePrefix: 'ANGX',
  errorIds: {
    TOO_MUCH_DATA: 1,
    INVALID_INPUT_DATA: 2,
    INVALID_SESSION_INFORMATION: 3,
    NO_APP_KEY: 4,
    NO_SESSION: 5,
    UNEXPECTED_ERROR: 6,
    INVALID_APP_KEY: 7,
    TOO_MANY_REQUESTS: 8,
    SERVICE_BUSY: 9,
    TIMEOUT_ERROR: 10,
    REQUEST_SIZE_EXCEEDS_LIMIT: 14,
    ACCESS_DENIED: 15,
  },
};

export const API_BY_PATH: Record<string, Api> = {
  betting: BETTING,
  account: {
    prefix: 'AccountAPING/v1.0/',
    operations: new Map(Object.entries(accountOperations)),
    exception: 'AccountAPINGException',
    messagePrefix: 'AANGX',
    errorIds: {
      INVALID_INPUT_DATA: 1,
      INVALID_SESSION_INFORMATION: 2,
      UNEXPECTED_ERROR: 3,
      INVALID_APP_KEY: 4,
      SERVICE_BUSY: 5,
      TIMEOUT_ERROR: 6,
      NO_SESSION: 10,
      NO_APP_KEY: 11,
      TOO_MANY_REQUESTS: 14,
    },
  },
  heartbeat: { ...BETTING, prefix: 'HeartbeatAPING/v1.0/', operations: new Map([['heartbeat', heartbeat]]) },
};

export function exceptionOf(api: Api, error: ApiError, requestUUID: string): object {
  return {
    code: -32099,
    message: `${api.messagePrefix}-${String(api.errorIds[error.code] ?? 0).padStart(4, '0')}`,
    data: {
      exceptionname: api.exception,
      [api.exception]: { errorCode: error.code, errorDetails: error.message, requestUUID },
    },
  };
}
