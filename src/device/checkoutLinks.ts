type CheckoutLinkKind = 'page' | 'external' | 'blocked';

const EXTERNAL_SCHEMES = ['upi', 'tel'];

/**
 * Decides where linkUrl may open. An http page is allowed only when checkoutUrl
 * is itself http, so an encrypted checkout can never be downgraded.
 */
export function classifyCheckoutLink(
  linkUrl: string,
  checkoutUrl: string,
): CheckoutLinkKind {
  const scheme = parseScheme(linkUrl);
  if (EXTERNAL_SCHEMES.includes(scheme)) {
    return 'external';
  }
  const isPage =
    scheme === 'https' ||
    linkUrl === 'about:blank' ||
    (scheme === 'http' && parseScheme(checkoutUrl) === 'http');
  return isPage ? 'page' : 'blocked';
}

function parseScheme(url: string): string {
  const [scheme = ''] = url.toLowerCase().split(':');
  return scheme;
}
