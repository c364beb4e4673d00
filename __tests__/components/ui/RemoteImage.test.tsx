import { fireEvent, render, screen } from '@testing-library/react-native';

import { RemoteImage } from '../../../src/components/ui/RemoteImage';

const props = { label: 'Front view', placeholderMessage: 'No photo' };

it('shows the placeholder when there is no URI', () => {
  render(<RemoteImage {...props} uri={null} />);

  expect(screen.getByText('No photo')).toBeOnTheScreen();
});

it('shows the placeholder when loading fails', () => {
  render(<RemoteImage {...props} uri="https://example.com/1.jpg" />);

  fireEvent(screen.getByLabelText('Front view'), 'error');

  expect(screen.getByText('No photo')).toBeOnTheScreen();
});

it('loads a new URI after a failure', () => {
  render(<RemoteImage {...props} uri="https://example.com/1.jpg" />);
  fireEvent(screen.getByLabelText('Front view'), 'error');

  screen.rerender(<RemoteImage {...props} uri="https://example.com/2.jpg" />);

  expect(screen.getByLabelText('Front view')).toBeOnTheScreen();
});
