import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '../../../src/components/ui/Button';

const onPress = jest.fn();

it('calls onPress without the press event', () => {
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), {
    nativeEvent: {},
  });

  expect(onPress).toHaveBeenCalledWith();
});

it.each([{ isLoading: true }, { disabled: true }])(
  'ignores a press with %j',
  props => {
    render(<Button label="Save" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  },
);

it('reports a busy state while loading', () => {
  render(<Button label="Save" onPress={onPress} isLoading />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
