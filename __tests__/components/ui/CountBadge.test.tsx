import { render, screen } from '@testing-library/react-native';

import { CountBadge } from '../../../src/components/ui/CountBadge';

it.each([
  [99, '99'],
  [100, '99+'],
])('shows the count %d as %s', (count, expected) => {
  render(<CountBadge count={count} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('renders nothing for a count of zero', () => {
  render(<CountBadge count={0} />);

  expect(screen.toJSON()).toBeNull();
});
