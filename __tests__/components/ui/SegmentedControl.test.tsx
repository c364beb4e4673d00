import { fireEvent, render, screen } from '@testing-library/react-native';

import { SegmentedControl } from '../../../src/components/ui/SegmentedControl';

const options = [
  { value: 'live', label: 'Live' },
  { value: 'scheduled', label: 'Upcoming' },
];
const onChange = jest.fn();

it('marks only the current option as selected', () => {
  render(
    <SegmentedControl options={options} value="live" onChange={onChange} />,
  );

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Live');
});

it('reports the value of the pressed option', () => {
  render(
    <SegmentedControl options={options} value="live" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('tab', { name: 'Upcoming' }));

  expect(onChange).toHaveBeenCalledWith('scheduled');
});
