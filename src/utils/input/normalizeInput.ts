const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Converts Devanagari digits to ASCII and keeps every other character. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, digit =>
    String(DEVANAGARI_DIGITS.indexOf(digit)),
  );
}

/**
 * Removes separators and a country or trunk prefix. Other characters remain, so
 * that validation rejects them. U+202A to U+202E are the direction marks that a
 * number copied from a contacts app carries.
 */
export function normalizePhone(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s().\u202A-\u202E-]/g, '')
    .replace(/^(\+91|91|0)(?=\d{10}$)/, '');
}

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export function normalizeCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

/** Removes separators from an account number, an IFSC or a UTR. */
export function normalizeIdentifier(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s./\u202A-\u202E-]/g, '')
    .toUpperCase();
}
