import { render, screen, userEvent } from '@testing-library/react-native';

import { CodeInput } from '../../../src/components/ui/CodeInput';

it.each([
  ['123 456', '123456'],
  [' 012345 ', '012345'],
  ['1234567', '123456'],
])('reports the pasted text %j as %j', async (text, expected) => {
  const onChangeText = jest.fn();
  render(<CodeInput label="Code" value="" onChangeText={onChangeText} />);

  await userEvent.paste(screen.getByLabelText('Code'), text);

  expect(onChangeText).toHaveBeenCalledWith(expected);
});

it('hides the digit boxes from screen readers', () => {
  render(<CodeInput label="Code" value="48" onChangeText={jest.fn()} />);

  expect(
    screen.getByText('8', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('8')).not.toBeOnTheScreen();
});
