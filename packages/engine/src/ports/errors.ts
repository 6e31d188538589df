/** A failed read. `code` is the exchange's own, or NETWORK, TIMEOUT, BAD_REPLY or HTTP_<status>. */
export class ExchangeError extends Error {
  readonly code: string;
  /** The exchange's own words, or for BAD_REPLY the field that could not be read. */
  readonly detail: string | undefined;
  /** The exchange's `requestUUID`, which its support asks for. */
  readonly requestId: string | undefined;

  constructor(code: string, detail?: string, requestId?: string) {
    super(detail ? `${code}: ${detail}` : code);
    this.name = 'ExchangeError';
    this.code = code;
    this.detail = detail;
    this.requestId = requestId;
  }
}
