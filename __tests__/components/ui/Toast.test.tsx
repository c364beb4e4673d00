import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Toast } from '../../../src/components/ui/Toast';

const props = {
  tone: 'negative',
  title: 'You are outbid',
  dismissLabel: 'Dismiss',
  onDismiss: jest.fn(),
  onPress: jest.fn(),
} as const;

it('announces its text to screen readers', () => {
  render(<Toast {...props} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You are outbid',
  );
});

it('calls onPress when its content is pressed', () => {
  render(<Toast {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'You are outbid' }));

  expect(props.onPress).toHaveBeenCalledTimes(1);
});

it('calls only onDismiss from the dismiss button', () => {
  render(<Toast {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onPress).not.toHaveBeenCalled();
});
