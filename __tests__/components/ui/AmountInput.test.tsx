import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { useState } from 'react';

import { AmountInput } from '../../../src/components/ui/AmountInput';

function ControlledAmountInput({ initialValue = '' }) {
  const [value, setValue] = useState(initialValue);
  return <AmountInput label="Amount" value={value} onChangeText={setValue} />;
}

it.each([
  ['120000', '₹1,20,000'],
  ['120,000', '₹1,20,000'],
  ['1200.50', '₹1,200.50'],
  ['1200,50', '₹1,200,50'],
])('shows the keystrokes %s as %s', async (keystrokes, expected) => {
  render(<ControlledAmountInput />);

  await userEvent.type(screen.getByLabelText('Amount'), keystrokes);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expected);
});

it('shows one rupee sign after a paste that contains one', () => {
  render(<ControlledAmountInput />);

  fireEvent.changeText(screen.getByLabelText('Amount'), '₹ 1,20,000');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₹1,20,000');
});

it('becomes empty when the last digit is deleted', () => {
  render(<ControlledAmountInput initialValue="5" />);

  fireEvent.changeText(screen.getByLabelText('Amount'), '₹');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});
