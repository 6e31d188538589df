/** Whether prices and orders come by the stream, and if not, why they are polled. */
export interface StreamStatus {
  /** `idle` while nothing is wanted of it. It stays `polling` through each retry, until one works. */
  state: 'idle' | 'connecting' | 'streaming' | 'polling';
  fault?: StreamFault;
  /** The exchange's name for the latest connection, which its support asks for. */
  connectionId?: string;
}

export interface StreamFault {
  /** The exchange's own, or one of those below. */
  code: string;
  /** The exchange's own words. */
  detail?: string;
}

const SENTENCES: Record<string, string> = {
  NOT_AUTHORIZED: 'Betfair has not switched the stream on for this app key. Ask Betfair Developer Support to do so.',
  MAX_CONNECTION_LIMIT_EXCEEDED: 'This app key has too many stream connections. Close another program that uses it.',
  TOO_MANY_REQUESTS: 'Betfair has had too many stream requests from this app key. Greenbook tries again shortly.',
  INVALID_APP_KEY: 'The stream does not accept this app key. Check that it is active for this account.',
  INVALID_SESSION_INFORMATION: 'Your Betfair session has ended. Sign in again.',
  NO_SESSION: 'Your Betfair session has ended. Sign in again.',
  NO_SOCKET: 'This build cannot open the stream. A development or store build can.',
  DELAYED_KEY: 'The stream of a delayed app key moves only every three minutes. A live key streams at once.',
  CERTIFICATE_UNREADABLE:
    "Android cannot read the name on the stream's certificate, so your sign-in is not sent there. Look for a newer Greenbook.",
  CERTIFICATE_WRONG_HOST:
    "The stream's certificate is not Betfair's, so your sign-in is not sent there. Try another network.",
  UNREACHABLE: 'The stream cannot be reached. A firewall or VPN may be blocking it: try another network.',
  CONNECTION_LOST: 'The stream was cut off. Greenbook is connecting again.',
  SILENT: 'The stream went silent. Greenbook is connecting again.',
  BEHIND: 'The stream fell behind, as it does on a weak signal. Greenbook is connecting again.',
  BAD_MESSAGE: 'The stream sent something that could not be read. Greenbook is connecting again.',
};

export function explainStreamFault({ code }: StreamFault): string {
  return SENTENCES[code] ?? 'Betfair closed the stream. Greenbook is connecting again.';
}
