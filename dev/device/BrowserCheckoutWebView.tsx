import type { ReactElement, SyntheticEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { classifyCheckoutLink } from '../../src/device/checkoutLinks';
import type { CheckoutWebViewProps } from '../../src/device/types';
import { FILL_PARENT_STYLE } from './fillParentStyle';

/**
 * A page can observe only a same-origin frame, so the path of url is loaded from
 * the preview's own origin, which Vite proxies to the API.
 */
export function BrowserCheckoutWebView({
  url,
  accessibilityLabel,
  onNavigate,
  onLoadError,
  onExternalLink,
}: CheckoutWebViewProps): ReactElement {
  const { origin, pathname, search } = new URL(url);

  function handleLinkClick(event: MouseEvent, linkUrl: string): void {
    const linkKind = classifyCheckoutLink(linkUrl, url);
    if (linkKind !== 'page') {
      event.preventDefault();
    }
    if (linkKind === 'external') {
      onExternalLink(linkUrl);
    }
  }

  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>): void {
    // contentDocument is null for the browser's own network error page.
    const page = event.currentTarget.contentDocument;
    if (page === null || getResponseStatus(page) >= 500) {
      onLoadError();
      return;
    }
    page.querySelectorAll('a').forEach(link => {
      link.addEventListener('click', click =>
        handleLinkClick(click, link.href),
      );
    });
    onNavigate(origin + page.location.pathname + page.location.search);
  }

  return (
    <View style={styles.container}>
      <iframe
        src={pathname + search}
        title={accessibilityLabel}
        onLoad={handleLoad}
        style={FILL_PARENT_STYLE}
      />
    </View>
  );
}

function getResponseStatus(page: Document): number {
  const [entry] =
    page.defaultView?.performance.getEntriesByType('navigation') ?? [];
  return (
    (entry as PerformanceNavigationTiming | undefined)?.responseStatus ?? 0
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
