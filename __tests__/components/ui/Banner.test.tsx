import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../../src/components/ui/Banner';

it('announces a result to screen readers', () => {
  render(
    <Banner tone="negative" title="Payment failed" message="Try again." />,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Payment failed\nTry again.',
  );
});

it('does not announce general information', () => {
  render(<Banner tone="brand" message="Deposits are refundable." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('calls the handler of a pressed action', () => {
  const onPress = jest.fn();
  render(
    <Banner
      tone="negative"
      title="Payment failed"
      actions={[{ label: 'Retry', onPress }]}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
