import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { Backdrop } from './Backdrop';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useSheetAnimation } from './useSheetAnimation';

interface BottomSheetProps extends SheetHeaderProps {
  isVisible: boolean;
  onClose: () => void;
  /** The accessibility label of the backdrop. */
  closeLabel: string;
  /** False ignores drags, the backdrop and the Android back button. */
  isDismissible?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  closeLabel,
  isDismissible = true,
  footer,
  children,
  ...headerProps
}: BottomSheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isMounted, dragGesture, sheetStyle, backdropStyle } =
    useSheetAnimation({ isVisible, isDismissible, onClose });
  const insetStyle = {
    marginTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };

  function requestClose(): void {
    if (isDismissible) {
      onClose();
    }
  }

  if (!isMounted) {
    return null;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={headerProps.title}
      onRequestClose={requestClose}
    >
      {/* On Android a Modal is a separate window and needs its own gesture root. */}
      <GestureHandlerRootView
        style={[styles.fill, !isVisible && styles.closing]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Backdrop
            role="button"
            aria-label={closeLabel}
            disabled={!isDismissible}
            onPress={requestClose}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard may cover the padding for the bottom inset.
          keyboardVerticalOffset={-insets.bottom}
          style={styles.container}
        >
          <Animated.View
            onAccessibilityEscape={requestClose}
            style={[styles.sheet, insetStyle, sheetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <SheetHeader {...headerProps} />
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 14, paddingBottom: 6, paddingHorizontal: spacing.xl },
  footer: {
    gap: 14,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
}));
