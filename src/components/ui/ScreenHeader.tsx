import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export interface ScreenHeaderProps {
  backLabel: string;
  onBack: () => void;
  backIcon?: 'arrow-left' | 'close';
  title?: string;
  subtitle?: string;
  /** Draws the header in white, for use on a solid fill. */
  isOnFill?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({
  backLabel,
  onBack,
  backIcon = 'arrow-left',
  title,
  subtitle,
  isOnFill = false,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <IconButton
        icon={backIcon}
        variant={isOnFill ? 'translucent' : 'muted'}
        label={backLabel}
        onPress={onBack}
      />
      <Column flex={1}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            tone={isOnFill ? 'onFill' : 'neutral'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="small"
            tone={isOnFill ? 'onFillMuted' : 'muted'}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: sizes.gutter,
  },
});
