import { screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from '../../../src/components/common/ToastHost';
import { sizes } from '../../../src/theme/tokens';
import { navigateTo, renderApp } from '../../support/renderApp';

function getToastTop(): number {
  const container = screen.UNSAFE_getByType(ToastHost).findByType(View);
  return StyleSheet.flatten(container.props.style).top;
}

it('positions toasts at the top of a tab', async () => {
  await renderApp();

  expect(getToastTop()).toBeLessThan(sizes.touchTarget);
});

it('positions toasts below the Back button of a pushed screen', async () => {
  await renderApp();

  await navigateTo('Watchlist');

  expect(getToastTop()).toBeGreaterThan(sizes.touchTarget);
});
