import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmDialog } from '../../../src/components/ui/ConfirmDialog';

const props = {
  isVisible: true,
  title: 'Remove this photo?',
  message: 'This cannot be undone.',
  confirmLabel: 'Remove',
  cancelLabel: 'Keep',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

jest.useFakeTimers();

it('confirms with the confirm button', () => {
  render(<ConfirmDialog {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(props.onConfirm).toHaveBeenCalledTimes(1);
});

it.each([
  ['loading', { isLoading: true }],
  ['closing', { isVisible: false }],
])('ignores the confirm button while %s', (_state, stateProps) => {
  render(<ConfirmDialog {...props} />);
  screen.rerender(<ConfirmDialog {...props} {...stateProps} />);

  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(props.onConfirm).not.toHaveBeenCalled();
});

describe.each([
  ['the cancel button', () => fireEvent.press(screen.getByText('Keep'))],
  [
    'the Android back button',
    () => fireEvent(screen.getByText(props.title), 'requestClose'),
  ],
])('%s', (_description, cancelDialog) => {
  it('cancels the dialog', () => {
    render(<ConfirmDialog {...props} />);

    cancelDialog();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('is ignored while loading', () => {
    render(<ConfirmDialog {...props} isLoading />);

    cancelDialog();

    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

it('shows the error text', () => {
  render(<ConfirmDialog {...props} error="The auction is live." />);

  expect(screen.getByText('The auction is live.')).toBeOnTheScreen();
});
