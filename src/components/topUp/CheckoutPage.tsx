import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../hooks/useStore';
import { toastShown } from '../../store/ui/toastsSlice';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Column } from '../ui/Column';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { Spinner } from '../ui/Spinner';
import { isCheckoutReturnUrl } from './topUpRules';

interface CheckoutPageProps {
  url: string;
  onReturn: () => void;
}

export function CheckoutPage({
  url,
  onReturn,
}: CheckoutPageProps): ReactElement {
  const { t } = useTranslation(['wallet', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { CheckoutWebView, linking } = useDevice();
  const insetStyle = { marginBottom: useSafeAreaInsets().bottom };
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasLoadError, setHasLoadError] = useState(false);

  function handleNavigate(pageUrl: string): void {
    setIsLoaded(true);
    if (isCheckoutReturnUrl(pageUrl)) {
      onReturn();
    }
  }

  function reloadPage(): void {
    setIsLoaded(false);
    setHasLoadError(false);
  }

  async function openExternalLink(linkUrl: string): Promise<void> {
    if (await linking.openUrl(linkUrl)) {
      return;
    }
    const content = /^upi:/i.test(linkUrl)
      ? {
          title: t('checkout.noUpiAppTitle'),
          message: t('checkout.noUpiAppMessage'),
        }
      : { title: t('checkout.noAppTitle') };
    dispatch(toastShown({ id: linkUrl, tone: 'caution', ...content }));
  }

  if (hasLoadError) {
    return (
      <ScrollContent>
        <EmptyState
          icon="wifi-off"
          tone="caution"
          title={t('checkout.errorTitle')}
          message={t('checkout.errorMessage')}
          action={{
            label: t('common:actions.retry'),
            icon: 'refresh',
            onPress: reloadPage,
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <Column flex={1} style={insetStyle}>
      <CheckoutWebView
        url={url}
        accessibilityLabel={t('checkout.page')}
        onNavigate={handleNavigate}
        onLoadError={() => setHasLoadError(true)}
        onExternalLink={openExternalLink}
      />
      {!isLoaded && (
        <Column
          justify="center"
          style={[StyleSheet.absoluteFill, styles.loadingOverlay]}
        >
          <Spinner label={t('checkout.loading')} size="large" />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  loadingOverlay: { backgroundColor: colors.page },
}));
