import type { Endpoints, Jurisdiction } from './api.ts';

export const STREAM_HOST = 'stream-api.betfair.com';

const IDENTITY_DOMAINS: Record<Jurisdiction, string> = {
  international: 'com',
  australia: 'com.au',
  newZealand: 'com.au',
  italy: 'it',
  spain: 'es',
  romania: 'ro',
  sweden: 'se',
};

/** The exchange's own paths on one server, such as the stand-in. */
export function endpointsAt(baseUrl: string): Endpoints {
  const base = baseUrl.replace(/\/$/, '');
  return {
    identity: `${base}/api/`,
    certificateLogin: `${base}/api/certlogin`,
    betting: `${base}/exchange/betting/json-rpc/v1`,
    account: `${base}/exchange/account/json-rpc/v1`,
  };
}

export function endpointsFor(jurisdiction: Jurisdiction): Endpoints {
  const domain = IDENTITY_DOMAINS[jurisdiction];
  return {
    ...endpointsAt(`https://api.betfair.${jurisdiction === 'newZealand' ? 'com.au' : 'com'}`),
    identity: `https://identitysso.betfair.${domain}/api/`,
    certificateLogin: `https://identitysso-cert.betfair.${domain === 'com.au' ? 'com' : domain}/api/certlogin`,
  };
}

/** The market's page on Betfair's own site, which has the form, the rules and any live video. */
export function marketPageUrl(jurisdiction: Jurisdiction, marketId: string): string {
  return `https://www.betfair.${IDENTITY_DOMAINS[jurisdiction]}/exchange/plus/market/${encodeURIComponent(marketId)}`;
}
