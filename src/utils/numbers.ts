const DEVANAGARI_ZERO = 0x0966;
// Digits without separators, with lakh grouping (1,00,001) or with thousands grouping (100,001).
const RUPEES_PATTERN =
  /^(\d+|\d{1,2}(?:,\d{2})*,\d{3}|\d{1,3}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, digit =>
    String(digit.charCodeAt(0) - DEVANAGARI_ZERO),
  );
}

/** Groups an integer in the Indian way: "1,00,001". */
export function formatNumber(value: number): string {
  return String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** Returns paise as rupees with two decimals and no grouping: "100001.00". */
export function formatDecimalRupees(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return `${paise < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Returns paise as the text of an amount field: "1,00,001" or "501.50". */
export function formatAmount(paise: number): string {
  return formatDecimalRupees(paise)
    .replace(/\d+/, rupees => formatNumber(Number(rupees)))
    .replace(/\.00$/, '');
}

/** "₹1,00,001" or "₹501.50" */
export function formatRupees(paise: number): string {
  return `₹${formatAmount(paise)}`;
}

/** Returns typed rupees as paise, or null if `text` is not unambiguously an amount. */
export function parseRupees(text: string): number | null {
  const digits = normalizeDigits(text)
    .trim()
    .replace(/^(₹|rs\.?|inr)\s*|\s*\/-$/gi, '');
  const [, rupees, fraction = ''] = RUPEES_PATTERN.exec(digits) ?? [];
  return rupees
    ? Number(rupees.replace(/,/g, '') + fraction.padEnd(2, '0'))
    : null;
}
