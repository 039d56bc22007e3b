import { t } from 'i18next';

const MIN_TOP_PAISE = 1000_00;
// Each halves to a round number, for the middle grid line.
const ROUND_MULTIPLES = [1, 2, 3, 4, 5, 6, 8, 10];
const UNITS = [
  { name: 'crore', paise: 1_00_00_000_00 },
  { name: 'lakh', paise: 1_00_000_00 },
  { name: 'thousand', paise: 1000_00 },
] as const;

/** Returns the least round amount that is at least `maxAmount`. */
export function getAxisTop(maxAmount: number): number {
  const amount = Math.max(maxAmount, MIN_TOP_PAISE);
  const magnitude = 10 ** (String(amount).length - 1);
  return Math.min(
    ...ROUND_MULTIPLES.map(multiple => multiple * magnitude).filter(
      top => top >= amount,
    ),
  );
}

/** "1.5L" for ₹1,50,000. */
export function formatAxisAmount(paise: number): string {
  const unit = UNITS.find(candidate => paise >= candidate.paise);
  return unit
    ? t(`reports.units.${unit.name}`, { value: paise / unit.paise })
    : String(paise / 100);
}
