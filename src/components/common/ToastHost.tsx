import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectToasts,
  toastDismissed,
  type ToastItem,
} from '../../store/ui/toastsSlice';
import { sizes, spacing } from '../../theme/tokens';
import { Column } from '../ui/Column';
import { Toast } from '../ui/Toast';
import { NOTIFICATION_APPEARANCE } from './notificationAppearance';

export const TOAST_DURATION_MS = 5_000;

interface ToastHostProps {
  /** Moves the toasts below the header, so that they do not cover the button. */
  hasBackButton: boolean;
}

export function ToastHost({ hasBackButton }: ToastHostProps): ReactElement {
  const toasts = useAppSelector(selectToasts);
  const insets = useSafeAreaInsets();
  const headerOffset = hasBackButton ? sizes.touchTarget + spacing.sm : 0;
  const positionStyle = { top: insets.top + spacing.xs + headerOffset };

  return (
    <Column gap="sm" style={[styles.host, positionStyle]}>
      {toasts.map(toast => (
        <TimedToast key={toast.id} toast={toast} />
      ))}
    </Column>
  );
}

function TimedToast({ toast }: { toast: ToastItem }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openNotification = useOpenNotification();

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(toastDismissed(toast.id)),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  function dismissToast(): void {
    dispatch(toastDismissed(toast.id));
  }

  if (!('notification' in toast)) {
    return (
      <Toast
        {...toast}
        dismissLabel={t('actions.dismiss')}
        onDismiss={dismissToast}
      />
    );
  }
  const { notification } = toast;

  return (
    <Toast
      {...NOTIFICATION_APPEARANCE[notification.kind]}
      title={notification.title}
      message={notification.message}
      dismissLabel={t('actions.dismiss')}
      onDismiss={dismissToast}
      onPress={() => {
        openNotification(notification);
        dismissToast();
      }}
    />
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    pointerEvents: 'box-none',
  },
});
