import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { Backdrop } from './Backdrop';
import { Banner } from './Banner';
import { Button } from './Button';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Null leaves only the cancel button. */
  onConfirm: (() => void) | null;
  onCancel: () => void;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shows a spinner and blocks both a second confirmation and cancellation. */
  isLoading?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  icon = isDestructive ? 'alert-outline' : 'help-circle-outline',
  isLoading = false,
  error,
  children,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    marginTop: insets.top,
    marginBottom: Math.max(insets.bottom, spacing.lg),
  };

  function requestCancel(): void {
    if (!isLoading) {
      onCancel();
    }
  }

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      backdropOpacity={1}
      customBackdrop={
        <Backdrop aria-hidden tabIndex={-1} onPress={requestCancel} />
      }
      onBackButtonPress={requestCancel}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isShortWindow && styles.narrowMargins]}
      >
        <View
          onAccessibilityEscape={requestCancel}
          style={[styles.dialog, insetStyle, !isVisible && styles.closing]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {!isShortWindow && (
              <IconCircle
                icon={icon}
                tone={isDestructive ? 'negative' : 'brand'}
                size="large"
              />
            )}
            <Column gap="sm">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text variant="paragraph" tone="muted">
                {message}
              </Text>
            </Column>
            {children}
            {error ? <Banner tone="negative" message={error} /> : null}
            <Column gap="md">
              {onConfirm && (
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'destructive' : 'primary'}
                  isLoading={isLoading}
                  onPress={onConfirm}
                />
              )}
              <Button
                label={cancelLabel}
                variant="secondary"
                disabled={isLoading}
                onPress={onCancel}
              />
            </Column>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  modal: { margin: 0 },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    pointerEvents: 'box-none',
  },
  narrowMargins: { paddingHorizontal: spacing.md },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  closing: { pointerEvents: 'none' },
  content: { gap: spacing.lg, padding: spacing.xxl },
}));
