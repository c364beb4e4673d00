import { screen } from '@testing-library/react-native';

import { buildPartner } from '../../support/factories/partners';
import { buildTransaction } from '../../support/factories/wallet';
import { getCurrentRoute } from '../../support/renderApp';
import { renderWallet } from '../../support/renderWallet';
import { pressButton, pressRadio } from '../../support/userActions';

async function openStatementSheet(partner = buildPartner()) {
  const context = await renderWallet({
    partner,
    transactions: [buildTransaction()],
  });
  context.fakeApi.setResponse('POST /wallet/statements');
  await pressButton('Statement');
  return context;
}

it('requests the selected month', async () => {
  const { fakeApi } = await openStatementSheet(
    buildPartner({ createdAt: '2026-11-20T10:00:00Z' }),
  );

  await pressRadio('December 2026');
  await pressButton('E-mail statement');

  expect(fakeApi.getRequests('POST /wallet/statements')).toMatchObject([
    { body: { month: '2026-12' } },
  ]);
});

it('confirms the request, for the current month by default', async () => {
  await openStatementSheet();

  await pressButton('E-mail statement');

  expect(
    screen.getByText('January 2027 statement is on its way'),
  ).toBeOnTheScreen();
});

it("shows the server's error in the sheet", async () => {
  const { fakeApi } = await openStatementSheet();
  fakeApi.setError('POST /wallet/statements', {
    status: 429,
    code: 'rate_limited',
    message: 'Try again in an hour.',
  });

  await pressButton('E-mail statement');

  expect(screen.getByText('Try again in an hour.')).toBeOnTheScreen();
});

it('leads to ConfirmEmail when the address is unconfirmed', async () => {
  await openStatementSheet(buildPartner({ isEmailConfirmed: false }));

  await pressButton('Confirm e-mail');

  expect(getCurrentRoute().name).toBe('ConfirmEmail');
});
