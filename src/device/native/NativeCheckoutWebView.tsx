import type { ReactElement } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { classifyCheckoutLink } from '../checkoutLinks';
import type { CheckoutWebViewProps } from '../types';

// WebView hands any URL outside originWhitelist straight to the OS, so every
// origin is listed and shouldLoadRequest applies the allow-list.
const ALL_ORIGINS = ['*'];

export function NativeCheckoutWebView({
  url,
  accessibilityLabel,
  onNavigate,
  onLoadError,
  onExternalLink,
}: CheckoutWebViewProps): ReactElement {
  function shouldLoadRequest(request: WebViewNavigation): boolean {
    const linkKind = classifyCheckoutLink(request.url, url);
    if (linkKind === 'external') {
      onExternalLink(request.url);
    }
    return linkKind === 'page';
  }

  function handleHttpError(statusCode: number): void {
    // A 4xx response is a page to read, such as a form with a validation message.
    if (statusCode >= 500) {
      onLoadError();
    }
  }

  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onLoad={({ nativeEvent }) => onNavigate(nativeEvent.url)}
      onHttpError={({ nativeEvent }) => handleHttpError(nativeEvent.statusCode)}
      onError={onLoadError}
      // The OS can end the page's process while a UPI app is in the foreground.
      onRenderProcessGone={onLoadError}
      onContentProcessDidTerminate={onLoadError}
    />
  );
}
