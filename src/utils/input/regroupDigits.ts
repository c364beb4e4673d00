import { groupDigits } from '../format/formatNumber';
import { normalizeDigits } from './normalizeInput';

/** Digits with no comma that could be a decimal separator. */
const UNAMBIGUOUS_PATTERN = /^(\d*|[\d,]*\d{3})$/;

function isSingleDeletion(previousText: string, nextText: string): boolean {
  return Array.from(previousText).some(
    (_, index) =>
      previousText.slice(0, index) + previousText.slice(index + 1) === nextText,
  );
}

/**
 * Applies Indian grouping to a number field after an edit. Text whose meaning
 * grouping could change, such as "1200.50" or "1200,50", is returned as typed.
 */
export function regroupDigits(previousText: string, nextText: string): string {
  const text = normalizeDigits(nextText);
  const canRegroup =
    UNAMBIGUOUS_PATTERN.test(text) ||
    (UNAMBIGUOUS_PATTERN.test(previousText) &&
      isSingleDeletion(previousText, text));

  return canRegroup ? groupDigits(text.replace(/,/g, '')) : nextText;
}
