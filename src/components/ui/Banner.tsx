import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink, type TextLinkProps } from './TextLink';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Continues `message` on the line of `title`. */
  isInline?: boolean;
  actions?: readonly TextLinkProps[];
}

export function Banner({
  tone,
  icon = TONE_ICONS[tone],
  title,
  message,
  isInline = false,
  actions = [],
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const fillStyle = { backgroundColor: tones[tone].background };
  const isAlert = tone !== 'brand' && tone !== 'neutral';
  useAnnouncement(isAlert ? [title, message].join('\n').trim() : undefined);

  const titleText = title ? (
    <Text variant="label" tone={tone}>
      {title}
    </Text>
  ) : null;
  const messageText = message ? (
    <Text variant="small" tone={tone}>
      {message}
    </Text>
  ) : null;

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.banner, fillStyle]}
    >
      <Icon name={icon} tone={tone} />
      <Column flex={1} gap="xs" style={styles.content}>
        {isInline ? (
          <Text variant="small">
            {titleText} {messageText}
          </Text>
        ) : (
          <View>
            {titleText}
            {messageText}
          </View>
        )}
        {actions.length > 0 && (
          <Row gap="xl" wrap>
            {actions.map(action => (
              <TextLink
                key={action.label}
                variant="label"
                tone={tone}
                {...action}
              />
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.field,
  },
  content: { paddingTop: 1 },
});
