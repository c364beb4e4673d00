import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../theme/tokens';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { Button, type ButtonProps } from './Button';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  return (
    <Column
      gap="lg"
      align="center"
      justify="center"
      style={[styles.container, isShortWindow && styles.compact]}
    >
      <IconCircle
        icon={icon}
        tone={tone}
        size={isShortWindow ? 'large' : 'extraLarge'}
      />
      <Column gap="sm" style={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="paragraph" tone="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button style={styles.content} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.lg,
  },
  compact: { paddingVertical: spacing.md },
  content: { width: '100%', maxWidth: 296 },
});
