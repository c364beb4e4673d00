import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '../../theme/tokens';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconCircle, type IconCircleSize } from './IconCircle';
import { Row } from './Row';
import { Text } from './Text';

export interface IconRowProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  iconSize?: IconCircleSize;
  trailing?: ReactNode;
}

export function IconRow({
  icon,
  title,
  description,
  tone,
  iconSize,
  trailing,
}: IconRowProps): ReactElement {
  return (
    <Row gap="md">
      <IconCircle icon={icon} tone={tone} size={iconSize} />
      <Column flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
