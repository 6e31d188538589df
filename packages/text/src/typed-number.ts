export type DecimalSeparator = '.' | ',';

export type TypedNumber = { ok: true; value: number } | { ok: false; message: string };

/** Under ten million, so that a stake times the highest odds stays an exact integer. */
const MAX_WHOLE_DIGITS = 7;
const TOO_LARGE = 'That is too large. Enter a number under ten million.';
const MAX_LENGTH = 40;

const UNIT = String.raw`(?:[a-z]{0,2}\$|[£€₾%]|kr\.?|lei|ft|s/|gbp|eur|usd|aud|cad|nzd|sgd|hkd|dkk|nok|sek|ron|brl|mxn|pen|huf|isk|ars|gel)`;
const AROUND_THE_NUMBER = new RegExp(String.raw`^\+?\s*${UNIT}?\s*|\s*${UNIT}$`, 'gi');
const GROUPED = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*$/;

function refused(message: string): TypedNumber {
  return { ok: false, message };
}

/** Keypads in Arabic, Persian, Devanagari, Bengali and Burmese type their own digits, which count up from these. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

function withPlainDigits(text: string): string {
  return text.replace(/\u066b/g, '.').replace(/[\u0660-\u1049]/g, (sign) => {
    const digit = ZEROS.map((zero) => sign.charCodeAt(0) - zero).find((value) => value >= 0 && value <= 9);
    return String(digit ?? sign);
  });
}

/** The last point or comma is the decimal one, unless the text reads as thousands in the device's locale. */
function splitAtDecimal(text: string, separator: DecimalSeparator): [whole: string, fraction: string] {
  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const repeated = at > 0 && text.indexOf(text.charAt(at)) < at;
  if (at < 0 || repeated || (text[at] !== separator && GROUPED.test(text))) return [text, ''];
  return [text.slice(0, at), text.slice(at + 1)];
}

/** A typed stake, price or percentage as hundredths: "2,5" is 250. Zero is a number; whether it will do is the caller's rule. */
export function parseHundredths(text: string, decimalSeparator: DecimalSeparator): TypedNumber {
  const trimmed = text.trim();
  if (trimmed === '') return refused('Enter a number.');
  if (trimmed.length > MAX_LENGTH) return refused('That is too long to be a number.');
  const bare = withPlainDigits(trimmed.normalize('NFKC')).replace(AROUND_THE_NUMBER, '');
  if (/^[-−–].*\d/.test(bare)) return refused('The number cannot be negative.');

  const [whole, fraction] = splitAtDecimal(bare, decimalSeparator);
  if (!/\d/.test(bare) || !/^\d*$/.test(fraction) || !(/^\d*$/.test(whole) || GROUPED.test(whole))) {
    return refused(`Enter a number, such as 2${decimalSeparator}50.`);
  }
  if (/[1-9]/.test(fraction.slice(2))) return refused('Use at most two decimal places.');
  const units = Number(whole.replace(/\D/g, ''));
  if (units >= 10 ** MAX_WHOLE_DIGITS) return refused(TOO_LARGE);
  return { ok: true, value: units * 100 + Number(fraction.slice(0, 2).padEnd(2, '0')) };
}

/** Matched volume, which traders also write as "10k" or "1.5m". A stake may not be: one stray key would multiply it. */
export function parseVolume(text: string, decimalSeparator: DecimalSeparator): TypedNumber {
  const [, number, suffix] = /^(.*\d) ?([km])$/.exec(text.trim().toLowerCase()) ?? [];
  const parsed = parseHundredths(number ?? text, decimalSeparator);
  if (!parsed.ok || suffix === undefined) return parsed;
  const value = parsed.value * (suffix === 'k' ? 1000 : 1_000_000);
  return value < 100 * 10 ** MAX_WHOLE_DIGITS ? { ok: true, value } : refused(TOO_LARGE);
}
