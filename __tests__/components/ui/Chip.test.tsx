import { render, screen } from '@testing-library/react-native';

import { Chip } from '../../../src/components/ui/Chip';

it('is a button when it has no selection state', () => {
  render(<Chip label="Petrol" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Petrol' })).toBeOnTheScreen();
});

it.each(['radio', 'checkbox'] as const)(
  'is a checked %s when selected',
  role => {
    render(
      <Chip
        label="Petrol"
        isSelected
        selectionRole={role}
        onPress={jest.fn()}
      />,
    );

    expect(screen.getByRole(role, { name: 'Petrol' })).toBeChecked();
  },
);
