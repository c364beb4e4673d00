import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  trailing,
}: SheetHeaderProps): ReactElement {
  const styles = useStyles();

  return (
    <Column gap="lg" style={styles.header}>
      <View style={styles.handle} />
      <Column gap="xs">
        <Row gap="md">
          <Column flex={1}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
          </Column>
          {trailing}
        </Row>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { paddingTop: 10, paddingBottom: 14, paddingHorizontal: spacing.xl },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
}));
