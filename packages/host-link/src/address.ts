const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[?::1]?)$/;

export function isLoopback(hostname: string): boolean {
  return LOOPBACK.test(hostname);
}

/** What the host's QR code holds. The code is in the fragment, which a browser sends to no server. */
export function pairingLink(address: string, code: string): string {
  return `${address}/#pair=${code}`;
}

function parse(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

/** A typed address or a pairing link, as an origin. The key would cross a network in the clear without TLS. */
export function readHostAddress(text: string): { address: string; code: string | undefined } | { fault: string } {
  const typed = text.trim();
  const bare = !typed.includes('://');
  const url = parse(bare ? `https://${typed}` : typed);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || /\s/.test(typed)) {
    return { fault: 'Enter the address that the host printed, such as https://trade.example.com.' };
  }
  if (url.pathname !== '/') return { fault: 'A host has an address of its own, with no path after it.' };
  const local = isLoopback(url.hostname);
  if (url.protocol === 'http:' && !local) return { fault: 'A host on another machine needs an https address.' };
  return {
    address: bare && local ? `http://${url.host}` : url.origin,
    code: /^#pair=([\w-]+)$/.exec(url.hash)?.[1],
  };
}
