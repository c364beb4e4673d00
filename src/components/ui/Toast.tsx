import type { ReactElement } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconRow } from './IconRow';
import { PressableScale } from './PressableScale';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  tone: Tone;
  title: string;
  dismissLabel: string;
  onDismiss: () => void;
  message?: string;
  icon?: IconName;
  /** Defaults to `onDismiss`. */
  onPress?: () => void;
}

export function Toast({
  tone,
  title,
  dismissLabel,
  onDismiss,
  message,
  icon = TONE_ICONS[tone],
  onPress = onDismiss,
}: ToastProps): ReactElement {
  const styles = useStyles();
  useAnnouncement([title, message].join('\n').trim());

  return (
    <Animated.View role="alert" entering={FadeInUp} style={styles.toast}>
      <PressableScale onPress={() => onPress()} style={styles.content}>
        <IconRow icon={icon} tone={tone} title={title} description={message} />
      </PressableScale>
      <IconButton
        icon="close"
        variant="plain"
        label={dismissLabel}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.md },
}));
