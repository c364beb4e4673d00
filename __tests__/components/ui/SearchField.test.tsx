import { fireEvent, render, screen } from '@testing-library/react-native';

import { SearchField } from '../../../src/components/ui/SearchField';

const props = {
  label: 'Search',
  placeholder: 'Make or model',
  clearLabel: 'Clear',
  onChangeText: jest.fn(),
};

it('clears the text with the clear button', () => {
  render(<SearchField {...props} value="honda" />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(props.onChangeText).toHaveBeenCalledWith('');
});

it('has no clear button while empty', () => {
  render(<SearchField {...props} value="" />);

  expect(screen.queryByRole('button', { name: 'Clear' })).not.toBeOnTheScreen();
});
