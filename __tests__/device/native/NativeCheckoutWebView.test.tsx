import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeCheckoutWebView } from '../../../src/device/native/NativeCheckoutWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const RETURN_URL = 'https://api.example.com/checkout/return';
const UPI_URL = 'upi://pay?pa=motoboli@bank&am=10000';

function renderCheckout() {
  const callbacks = {
    onNavigate: jest.fn(),
    onLoadError: jest.fn(),
    onExternalLink: jest.fn(),
  };
  render(
    <NativeCheckoutWebView
      url="https://api.example.com/checkout/1"
      accessibilityLabel="Checkout"
      {...callbacks}
    />,
  );
  return callbacks;
}

function requestUrl(url: string): boolean {
  return screen.root.props.onShouldStartLoadWithRequest({ url });
}

it('lets every URL reach its own allow-list', () => {
  renderCheckout();

  expect(screen.root).toHaveProp('originWhitelist', ['*']);
});

it('reports a UPI link as external and keeps the page', () => {
  const { onExternalLink } = renderCheckout();

  const shouldLoad = requestUrl(UPI_URL);

  expect(shouldLoad).toBe(false);
  expect(onExternalLink).toHaveBeenCalledWith(UPI_URL);
});

it('ignores a link whose scheme is not allowed', () => {
  const { onExternalLink } = renderCheckout();

  const shouldLoad = requestUrl('intent://pay#Intent;end');

  expect(shouldLoad).toBe(false);
  expect(onExternalLink).not.toHaveBeenCalled();
});

it('loads an https page', () => {
  renderCheckout();

  expect(requestUrl(RETURN_URL)).toBe(true);
});

it('reports each loaded page', () => {
  const { onNavigate } = renderCheckout();

  fireEvent(screen.root, 'load', { nativeEvent: { url: RETURN_URL } });

  expect(onNavigate).toHaveBeenCalledWith(RETURN_URL);
});

it.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'reports the %s event as a load error',
  eventName => {
    const { onLoadError } = renderCheckout();

    fireEvent(screen.root, eventName, { nativeEvent: { url: RETURN_URL } });

    expect(onLoadError).toHaveBeenCalled();
  },
);

it('reloads the page after the web view has tried to load a UPI link', () => {
  const { onLoadError } = renderCheckout();
  const firstWebView = screen.root;

  fireEvent(firstWebView, 'error', { nativeEvent: { url: UPI_URL } });

  expect(screen.root).not.toBe(firstWebView);
  expect(onLoadError).not.toHaveBeenCalled();
});

it('reports a 5xx response as a load error', () => {
  const { onLoadError } = renderCheckout();

  fireEvent(screen.root, 'httpError', { nativeEvent: { statusCode: 502 } });

  expect(onLoadError).toHaveBeenCalled();
});

it('keeps a 4xx page on screen', () => {
  const { onLoadError } = renderCheckout();

  fireEvent(screen.root, 'httpError', { nativeEvent: { statusCode: 422 } });

  expect(onLoadError).not.toHaveBeenCalled();
});
