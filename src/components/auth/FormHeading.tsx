import type { ReactElement } from 'react';

import { Column } from '../ui/Column';
import { Text } from '../ui/Text';

interface FormHeadingProps {
  title: string;
  description: string;
}

export function FormHeading({
  title,
  description,
}: FormHeadingProps): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="bodyLarge" tone="muted">
        {description}
      </Text>
    </Column>
  );
}
