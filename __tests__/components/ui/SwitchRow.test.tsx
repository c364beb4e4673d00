import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from '../../../src/components/ui/SwitchRow';

it.each([true, false])('inverts the value %s on a press', value => {
  const onValueChange = jest.fn();
  render(
    <SwitchRow label="Outbid" value={value} onValueChange={onValueChange} />,
  );

  fireEvent.press(
    screen.getByRole('switch', { name: 'Outbid', checked: value }),
  );

  expect(onValueChange).toHaveBeenCalledWith(!value);
});
