import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../../src/components/common/ErrorBoundary';
import { renderWithProviders } from '../../support/renderWithProviders';
import { pressButton } from '../../support/userActions';

it('renders its children again after Restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn((): ReactElement => {
    throw new Error('Render error');
  });
  renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockReturnValue(<Text>Recovered</Text>);

  await pressButton('Restart');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
