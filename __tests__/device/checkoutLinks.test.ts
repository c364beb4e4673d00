import { classifyCheckoutLink } from '../../src/device/checkoutLinks';

it.each([
  ['https://bank.example.com/approve', 'page'],
  ['about:blank', 'page'],
  ['upi://pay?pa=motoboli@bank', 'external'],
  ['UPI://pay?pa=motoboli@bank', 'external'],
  ['tel:+919000000123', 'external'],
  ['http://bank.example.com/approve', 'blocked'],
  ['file:///cache/photo.jpg', 'blocked'],
  ['intent://pay#Intent;end', 'blocked'],
])('classifies %s in an https checkout as %s', (linkUrl, expectedKind) => {
  const linkKind = classifyCheckoutLink(
    linkUrl,
    'https://api.example.com/checkout/1',
  );

  expect(linkKind).toBe(expectedKind);
});

it('allows an http page in an http checkout', () => {
  const linkKind = classifyCheckoutLink(
    'http://localhost:8000/checkout/return',
    'http://localhost:8000/checkout/1',
  );

  expect(linkKind).toBe('page');
});
