/**
 * Form rules. Each message is a key of `fieldErrors`, like the reasons of the server's 422.
 * Limits come from `api/fieldLimits.json`; the server alone validates phone numbers and tax ids.
 */
import { z } from 'zod';

import { normalizeDigits, parseRupees } from './numbers';

type TextLimits = { maxLength: number };
type NumberLimits = { minimum?: number; maximum: number };
type NumberReasons = {
  invalid: string;
  belowMinimum: string;
  aboveMaximum: string;
};

const convertBlankToNull = (text: string) => text || null;

/** Text that may be empty. Length is in code points, as the server counts it. */
export function buildText({ maxLength }: TextLimits) {
  return z
    .string()
    .trim()
    .refine(text => [...text].length <= maxLength, 'string_too_long');
}

export function buildRequiredText(limits: TextLimits) {
  return buildText(limits).refine(text => text !== '', 'missing');
}

/** Empty text becomes null. */
export function buildOptionalText(limits: TextLimits) {
  return buildText(limits).transform(convertBlankToNull);
}

function buildNumber(
  parse: (text: string) => number | null,
  reasons: NumberReasons,
  limits: Required<NumberLimits>,
) {
  return z
    .string()
    .trim()
    .refine(text => text === '' || parse(text) !== null, reasons.invalid)
    .transform(parse)
    .refine(
      value => value === null || value >= limits.minimum,
      reasons.belowMinimum,
    )
    .refine(
      value => value === null || value <= limits.maximum,
      reasons.aboveMaximum,
    );
}

/** Typed rupees become paise, and empty text becomes null. */
export function buildOptionalAmount({ minimum = 1, maximum }: NumberLimits) {
  const reasons = {
    invalid: 'invalid_amount',
    belowMinimum: 'amount_is_zero',
    aboveMaximum: 'less_than_equal',
  };
  return buildNumber(parseRupees, reasons, { minimum, maximum });
}

export function buildAmount(limits: NumberLimits) {
  return buildOptionalAmount(limits).pipe(z.number('missing'));
}

function parseInteger(text: string): number | null {
  const digits = normalizeDigits(text).replace(/,/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

export function buildOptionalInteger({ minimum = 0, maximum }: NumberLimits) {
  const reasons = {
    invalid: 'invalid_integer',
    belowMinimum: `below_minimum:${minimum}`,
    aboveMaximum: `above_maximum:${maximum}`,
  };
  return buildNumber(parseInteger, reasons, { minimum, maximum });
}

export function buildInteger(limits: NumberLimits) {
  return buildOptionalInteger(limits).pipe(z.number('missing'));
}
