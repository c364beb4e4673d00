import { fireEvent, screen, within } from '@testing-library/react-native';

import { selectThemePreference } from '../../../src/store/ui/appearanceSlice';
import { buildOperator, buildPartner } from '../../support/factories/partners';
import { FakeApi } from '../../support/FakeApi';
import { getCurrentRoute, renderApp } from '../../support/renderApp';
import type { TestOptions } from '../../support/testContext';
import { flushUpdates } from '../../support/timers';
import {
  pressButton,
  pressRadio,
  pressTab,
  pullToRefresh,
} from '../../support/userActions';

async function renderProfile(options?: TestOptions) {
  const context = await renderApp(options);
  await pressTab('Profile');
  return context;
}

describe('Profile', () => {
  it('shows the details and the status', async () => {
    await renderProfile();

    expect(screen.getByText('Asha Kulkarni')).toBeOnTheScreen();
    expect(screen.getByText('90000 00123')).toBeOnTheScreen();
    expect(screen.getByText('TL-2024-00871')).toBeOnTheScreen();
    expect(screen.getByText('Verified')).toBeOnTheScreen();
  });

  it('keeps the details with a stale marker after a failed refresh', async () => {
    const { fakeApi } = await renderProfile();
    fakeApi.setTimeoutError('GET /me');

    await pullToRefresh();

    expect(screen.getByText('Could not refresh')).toBeOnTheScreen();
    expect(screen.getByText('Asha Kulkarni')).toBeOnTheScreen();
  });

  it('shows the watchlist count', async () => {
    const fakeApi = new FakeApi();
    fakeApi.setResponse('GET /watchlist/count', { count: 3 });

    await renderProfile({ fakeApi });

    expect(
      screen.getByRole('button', { name: /^Watchlist/ }),
    ).toHaveTextContent(/3/);
  });

  it.each([
    ['Alerts', 'Notifications'],
    ['Watchlist', 'Watchlist'],
    ['Request data deletion', 'DataDeletion'],
  ])('leads from %s to %s', async (label, expectedRoute) => {
    await renderProfile();

    await pressButton(label);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });

  it('has no Alerts or Watchlist for an operator', async () => {
    await renderProfile({ partner: buildOperator() });

    expect(screen.queryByText('Alerts')).not.toBeOnTheScreen();
    expect(screen.queryByText('Watchlist')).not.toBeOnTheScreen();
  });

  it('offers to confirm or change an unconfirmed address', async () => {
    await renderProfile({ partner: buildPartner({ isEmailConfirmed: false }) });

    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Change e-mail' })).toBeEnabled();
  });

  it('shows the removal date in place of the deletion row', async () => {
    const partner = buildPartner({ removalAt: '2027-01-16T10:30:00Z' });

    await renderProfile({ partner });

    expect(screen.getByText(/16 Jan 2027/)).toBeOnTheScreen();
    expect(screen.queryByText('Request data deletion')).not.toBeOnTheScreen();
  });

  it('stores the selected theme', async () => {
    const { store } = await renderProfile();

    await pressButton(/^Appearance/);
    await pressRadio('Dark');

    expect(selectThemePreference(store.getState())).toBe('dark');
  });

  it('signs out after a confirmation', async () => {
    await renderProfile();
    await pressButton('Sign out');
    const [dialog] = screen.getAllByLabelText('Sign out?');

    fireEvent.press(within(dialog).getByRole('button', { name: 'Sign out' }));
    await flushUpdates();

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  it('warns before a sign-out with an unconfirmed address', async () => {
    await renderProfile({ partner: buildPartner({ isEmailConfirmed: false }) });

    await pressButton('Sign out');

    expect(screen.getByText(/change it before you sign out/)).toBeOnTheScreen();
  });
});
