import { render, screen } from '@testing-library/react-native';

import { FlashOnChange } from '../../../src/components/ui/FlashOnChange';
import { Text } from '../../../src/components/ui/Text';

function Price({ itemId, value }: { itemId: string; value: number }) {
  return (
    <FlashOnChange itemId={itemId} value={value}>
      <Text>{value}</Text>
    </FlashOnChange>
  );
}

jest.useFakeTimers();

it('shows the tint when the value changes', () => {
  render(<Price itemId="first" value={500} />);

  screen.rerender(<Price itemId="first" value={600} />);
  jest.advanceTimersByTime(150);

  expect(screen.getByTestId('flash-tint')).not.toHaveAnimatedStyle({
    opacity: 0,
  });
});

it('removes the tint after the flash', () => {
  render(<Price itemId="first" value={500} />);

  screen.rerender(<Price itemId="first" value={600} />);
  jest.advanceTimersByTime(2000);

  expect(screen.getByTestId('flash-tint')).toHaveAnimatedStyle({ opacity: 0 });
});

it('does not flash when a list cell is recycled for another item', () => {
  render(<Price itemId="first" value={500} />);

  screen.rerender(<Price itemId="second" value={600} />);
  jest.advanceTimersByTime(150);

  expect(screen.getByTestId('flash-tint')).toHaveAnimatedStyle({ opacity: 0 });
});
