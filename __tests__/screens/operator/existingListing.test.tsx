import { screen } from '@testing-library/react-native';

import { buildAuction } from '../../support/factories/auctions';
import { buildVehicle } from '../../support/factories/vehicles';
import {
  buildScheduledAuction,
  continueToTermsStep,
  openExistingListing,
  openNewListing,
} from '../../support/listingForm';
import { getCurrentRoute, navigateTo } from '../../support/renderApp';
import { pressButton, typeText } from '../../support/userActions';

describe('edit', () => {
  const auction = buildScheduledAuction({
    version: 4,
    vehicle: buildVehicle({ version: 2 }),
  });

  async function openLastStep() {
    const context = await openExistingListing('edit', auction);
    await pressButton('Next: photos');
    await continueToTermsStep();
    return context;
  }

  it('sends the versions that it was opened with', async () => {
    const { fakeApi } = await openLastStep();

    await pressButton('Save changes');

    expect(fakeApi.getRequests('PUT /vehicles/*')).toMatchObject([
      { body: { version: 2 } },
    ]);
    expect(fakeApi.getRequests('PUT /auctions/*')).toMatchObject([
      { body: { version: 4 } },
    ]);
  });

  it('sends the new vehicle version after a partly successful save', async () => {
    const { fakeApi } = await openLastStep();
    fakeApi.setResponse('PUT /vehicles/*', buildVehicle({ version: 3 }));
    fakeApi.setTimeoutError('PUT /auctions/*');
    await pressButton('Save changes');

    await pressButton('Save changes');

    expect(fakeApi.getRequests('PUT /vehicles/*')[1]).toMatchObject({
      body: { version: 3 },
    });
  });

  it('closes after a change is saved', async () => {
    await openLastStep();
    await typeText('Base price', '45000');

    await pressButton('Save changes');

    expect(getCurrentRoute().name).toBe('Operator');
  });

  it("shows a conflict with another operator's change", async () => {
    const { fakeApi } = await openLastStep();
    const message = 'Another operator has changed this listing.';
    fakeApi.setError('PUT /auctions/*', {
      status: 409,
      code: 'conflict',
      message,
    });

    await pressButton('Save changes');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('discards changes only after a confirmation', async () => {
    await openExistingListing('edit', auction);
    await typeText('Model', 'Classic 500');
    await pressButton('Close listing');

    await pressButton('Discard changes');

    expect(getCurrentRoute().name).toBe('Operator');
  });

  it('is blocked for an auction that has started', async () => {
    await openExistingListing('edit', buildAuction({ status: 'live' }));

    expect(screen.getByText('This listing cannot be edited')).toBeOnTheScreen();
  });
});

describe('relist', () => {
  it('creates an auction for the same vehicle', async () => {
    const { fakeApi } = await openExistingListing(
      'relist',
      buildAuction({ status: 'closed' }),
    );

    await pressButton('Save listing');

    expect(fakeApi.getRequests('POST /vehicles')).toEqual([]);
    expect(fakeApi.getRequests('POST /auctions')).toMatchObject([
      { body: { vehicleId: 'vehicle-1', basePrice: 50_000 } },
    ]);
  });

  it('keeps the draft of a new listing', async () => {
    await openNewListing();
    await typeText('Model', 'Shine');
    await pressButton('Close listing');

    await navigateTo('ListingForm', { mode: 'relist', auctionId: 'auction-1' });
    await pressButton('Save listing');

    await navigateTo('ListingForm', { mode: 'new' });
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Shine');
  });
});
