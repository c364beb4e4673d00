import { normalizeDigits } from './normalizeInput';

type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'empty' | 'fraction' | 'invalid' };

// The last digit group always has three digits, in Indian and Western grouping,
// so a comma before one or two final digits is a decimal separator.
const NUMBER_PATTERN =
  /^(\d+|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})(?:[.,](\d{0,2}))?$/;

function parseWholeNumber(text: string): ParsedNumber {
  const normalizedText = normalizeDigits(text).replace(/\s+/g, ' ').trim();
  if (normalizedText === '') {
    return { status: 'empty' };
  }

  const match = NUMBER_PATTERN.exec(normalizedText);
  if (!match) {
    return { status: 'invalid' };
  }

  const [, integerPart = '', fractionPart = ''] = match;
  if (Number(fractionPart) > 0) {
    return { status: 'fraction' };
  }

  const value = Number(integerPart.replace(/\D/g, ''));
  // "50,00" can be 50.00 or an incomplete 50,000.
  const isAmbiguous = /,\d{0,2}$/.test(normalizedText);
  return Number.isSafeInteger(value) && !isAmbiguous
    ? { status: 'valid', value }
    : { status: 'invalid' };
}

/** Parses whole rupees, with an optional "₹" or "Rs" prefix and "/-" suffix. */
export function parseAmount(text: string): ParsedNumber {
  return parseWholeNumber(text.trim().replace(/^(₹|rs\.?)|\/-$/gi, ''));
}

/** Parses whole kilometres, with an optional "km" suffix. */
export function parseKilometres(text: string): ParsedNumber {
  return parseWholeNumber(text.trim().replace(/kms?$/i, ''));
}
