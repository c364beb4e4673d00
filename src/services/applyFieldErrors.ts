import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getResponseError } from './apiError';

/**
 * Puts each message of error's details.fields beside the form field of that name.
 * Returns false when no field matched, in which case the caller must show the error.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const fieldMessages = getResponseError(error)?.details.fields ?? {};
  const matchingEntries = Object.entries(fieldMessages).filter(
    ([name]) => name in form.getValues(),
  );

  matchingEntries.forEach(([name, message], index) => {
    form.setError(
      name as Path<Values>,
      { type: 'server', message },
      { shouldFocus: index === 0 },
    );
  });
  return matchingEntries.length > 0;
}
