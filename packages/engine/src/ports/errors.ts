/** A failed read. `code` is the exchange's own, or NETWORK, TIMEOUT, BAD_REPLY or HTTP_<status>. */
export class ExchangeError extends Error {
  readonly code: string;

  constructor(code: string, detail?: string) {
    super(detail ? `${code}: ${detail}` : code);
    this.name = 'ExchangeError';
    this.code = code;
  }
}
