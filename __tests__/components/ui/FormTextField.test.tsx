import { zodResolver } from '@hookform/resolvers/zod';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '../../../src/components/ui/FormTextField';

const schema = z.object({ city: z.string().min(2, 'Enter a city') });
const onSubmit = jest.fn();

function CityForm() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { city: '' },
  });
  return (
    <FormTextField
      control={control}
      name="city"
      label="City"
      hint="Where you trade"
      onSubmitEditing={handleSubmit(values => onSubmit(values))}
    />
  );
}

async function submitCity(city: string): Promise<void> {
  await userEvent.type(screen.getByLabelText('City'), city, {
    submitEditing: true,
  });
}

it('submits the typed value', async () => {
  render(<CityForm />);

  await submitCity('Pune');

  expect(onSubmit).toHaveBeenCalledWith({ city: 'Pune' });
});

it('replaces the hint with the validation error', async () => {
  render(<CityForm />);

  await submitCity('P');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a city');
  expect(screen.queryByText('Where you trade')).not.toBeOnTheScreen();
});

it('keeps the typed value after a validation error', async () => {
  render(<CityForm />);

  await submitCity('P');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('P');
});
