import { useState, type ReactElement } from 'react';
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
  const [webViewKey, setWebViewKey] = useState(0);

  function shouldLoadRequest(request: WebViewNavigation): boolean {
    const linkKind = classifyCheckoutLink(request.url, url);
    if (linkKind === 'external') {
      onExternalLink(request.url);
    }
    return linkKind === 'page';
  }

  function handleError(failedUrl: string): void {
    if (classifyCheckoutLink(failedUrl, url) === 'external') {
      // Android loads a link itself if shouldLoadRequest takes over 250 ms, and loses the page.
      setWebViewKey(webViewKey + 1);
    } else {
      onLoadError();
    }
  }

  function handleHttpError(statusCode: number): void {
    // A 4xx response is a page to read, such as a form with a validation message.
    if (statusCode >= 500) {
      onLoadError();
    }
  }

  return (
    <WebView
      key={webViewKey}
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      onLoad={({ nativeEvent }) => onNavigate(nativeEvent.url)}
      onHttpError={({ nativeEvent }) => handleHttpError(nativeEvent.statusCode)}
      onError={({ nativeEvent }) => handleError(nativeEvent.url)}
      // The OS can end the page's process while a UPI app is in the foreground.
      onRenderProcessGone={onLoadError}
      onContentProcessDidTerminate={onLoadError}
    />
  );
}
