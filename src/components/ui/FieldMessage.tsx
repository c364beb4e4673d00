import type { ReactElement } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  error?: string;
  hint?: string;
  align?: 'center';
}

/** The line below a field: `error` if there is one, otherwise `hint`. */
export function FieldMessage({
  error,
  hint,
  align,
}: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) {
    return null;
  }

  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="small"
      tone={error ? 'negative' : 'muted'}
      align={align}
    >
      {error || hint}
    </Text>
  );
}
