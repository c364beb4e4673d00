import { screen } from '@testing-library/react-native';

import { buildOperator, buildPartner } from '../../support/factories/partners';
import {
  getCurrentRoute,
  navigateTo,
  renderApp,
} from '../../support/renderApp';
import { getTestTime } from '../../support/timers';
import { pressButton } from '../../support/userActions';

const REMOVAL_TIME = '2027-01-16T10:30:00Z';

async function renderDataDeletion(partner = buildPartner()) {
  const context = await renderApp({ partner });
  await navigateTo('DataDeletion');
  return context;
}

async function confirmDeletion() {
  await pressButton('Request deletion');
  await pressButton('Delete my data');
}

it('says what is erased and what remains', async () => {
  await renderDataDeletion();

  expect(screen.getByText('Your bank details')).toBeOnTheScreen();
  expect(screen.getByText('Records without your name')).toBeOnTheScreen();
});

it('sends nothing when the confirmation is declined', async () => {
  const { fakeApi } = await renderDataDeletion();

  await pressButton('Request deletion');
  await pressButton('Keep my account');

  expect(fakeApi.getRequests('POST /deletion-requests')).toEqual([]);
});

it.each([
  ['a verified partner', buildPartner()],
  ['a pending partner', buildPartner({ status: 'pending' })],
  ['an operator', buildOperator()],
])('shows %s the removal date after a request', async (_name, partner) => {
  const { fakeApi } = await renderDataDeletion(partner);
  fakeApi.setResponse('POST /deletion-requests', { removalAt: REMOVAL_TIME });
  fakeApi.setResponse('GET /me', { ...partner, removalAt: REMOVAL_TIME });

  await confirmDeletion();

  expect(screen.getByText('16 Jan 2027')).toBeOnTheScreen();
});

it.each([
  ['leading_auction', 'View my bids', 'MyBids'],
  ['wallet_not_empty', 'Withdraw funds', 'Withdraw'],
] as const)(
  'answers %s with the action "%s"',
  async (code, actionLabel, expectedRoute) => {
    const { fakeApi } = await renderDataDeletion();
    fakeApi.setError('POST /deletion-requests', {
      status: 409,
      code,
      message: 'Not yet.',
    });
    await confirmDeletion();
    expect(screen.getByText('Not yet.')).toBeOnTheScreen();

    await pressButton(actionLabel);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  },
);

it('explains a removal date that has passed', async () => {
  await renderDataDeletion(buildPartner({ removalAt: getTestTime(-86_400) }));

  expect(
    screen.getByText(/as soon as nothing is left to settle/),
  ).toBeOnTheScreen();
});

it('cancels an open request and returns to the previous screen', async () => {
  const { fakeApi } = await renderDataDeletion(
    buildPartner({ removalAt: REMOVAL_TIME }),
  );
  fakeApi.setResponse('DELETE /deletion-requests/mine');
  fakeApi.setResponse('GET /me', buildPartner());

  await pressButton('Cancel deletion request');

  expect(screen.getByText('Deletion request cancelled')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Auctions');
});

it('keeps the request when its cancellation fails', async () => {
  const { fakeApi } = await renderDataDeletion(
    buildPartner({ removalAt: REMOVAL_TIME }),
  );
  fakeApi.setTimeoutError('DELETE /deletion-requests/mine');

  await pressButton('Cancel deletion request');

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByText('16 Jan 2027')).toBeOnTheScreen();
});
