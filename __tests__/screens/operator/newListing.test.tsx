import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { buildAuction } from '../../support/factories/auctions';
import {
  openMediaStep,
  openNewListing,
  openTermsStep,
} from '../../support/listingForm';
import { advanceTime, flushUpdates } from '../../support/timers';
import { pressButton, pressRadio, typeText } from '../../support/userActions';

describe('steps', () => {
  it('stays on the vehicle step while a required field is empty', async () => {
    await openNewListing();

    await pressButton('Next: photos');

    expect(screen.getByText('Enter the model')).toBeOnTheScreen();
  });

  it('returns to the previous step on the Android back action', async () => {
    await openMediaStep();

    act(() => navigationRef.goBack());
    await flushUpdates();

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Shine');
  });

  it('leads a listing without photos back to the media step', async () => {
    await openTermsStep();

    await pressButton('Add photos');

    expect(screen.getByText('0 of 12')).toBeOnTheScreen();
  });

  it('clears a grade on a second tap', async () => {
    await openMediaStep();
    await pressButton('Next: condition');
    await pressRadio('Tyres: Poor');

    await pressRadio('Tyres: Poor');

    expect(
      screen.getByRole('radio', { name: 'Tyres: Poor' }),
    ).not.toBeChecked();
  });
});

describe('draft', () => {
  it('is restored after a restart', async () => {
    const { device } = await openMediaStep();
    screen.unmount();

    await openNewListing(device);
    await pressButton('Back');

    expect(screen.getByLabelText('Kilometres')).toHaveDisplayValue('18,400');
  });

  it('is emptied by Discard', async () => {
    await openNewListing();
    await typeText('Model', 'Shine');

    await pressButton('Discard');
    await pressButton('Discard draft');
    await advanceTime(1_000);

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('');
  });

  it('keeps the location, but not the vehicle, for the next listing', async () => {
    await openTermsStep();
    await pressButton('Save listing');

    await pressButton('List another');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Pune');
    expect(screen.getByLabelText('State')).toHaveDisplayValue('Maharashtra');
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('');
  });
});

describe('saving', () => {
  it('ends on the section of My listings that holds the new auction', async () => {
    const { fakeApi } = await openTermsStep();
    fakeApi.setResponse(
      'POST /auctions',
      buildAuction({ status: 'scheduled' }),
    );
    await pressButton('Save listing');

    await pressButton('Done');

    expect(screen.getByRole('radio', { name: 'Scheduled' })).toBeChecked();
  });

  it('counts a quick choice from the time of saving', async () => {
    const { fakeApi } = await openTermsStep();
    await pressRadio('In 1 minute');
    await advanceTime(60_000);

    await pressButton('Save listing');

    expect(fakeApi.getRequests('POST /auctions')).toMatchObject([
      { body: { startAt: expect.stringMatching(/^2027-01-09T10:32/) } },
    ]);
  });

  it('reads an exact day and time as Indian Standard Time', async () => {
    const { fakeApi } = await openTermsStep();
    await pressRadio('Pick a time to open');
    await pressRadio('12 Jan 2027');
    await pressRadio('am');
    await pressRadio('Hour 12');
    await pressRadio('Minute 30');
    await pressButton('Set to 12 Jan, 12:30 am');
    await advanceTime(1_000);

    await pressButton('Save listing');

    expect(fakeApi.getRequests('POST /auctions')).toMatchObject([
      { body: { startAt: '2027-01-11T19:00:00.000Z' } },
    ]);
  });

  it('sends the insurance expiry that was picked from the calendar', async () => {
    const { fakeApi } = await openTermsStep();
    await pressButton('Back');
    await pressButton('Insurance expiry: Not checked');
    await pressButton('Next year');
    await pressRadio('1 Jan 2028');
    await advanceTime(1_000);
    await pressButton('Next: prices');

    await pressButton('Save listing');

    expect(fakeApi.getRequests('PUT /vehicles/*')).toMatchObject([
      { body: { inspection: { insuranceExpiresOn: '2028-01-01' } } },
    ]);
  });

  it("opens the step that holds the server's field error", async () => {
    const { fakeApi } = await openTermsStep();
    const message = 'Enter 1 to 80 characters';
    fakeApi.setError('POST /vehicles', {
      status: 422,
      code: 'validation_failed',
      message,
      details: { fields: { model: message } },
    });

    await pressButton('Save listing');

    expect(screen.getByLabelText('Model')).toHaveProp(
      'accessibilityHint',
      message,
    );
  });

  it('keeps the prices after a failure', async () => {
    const { fakeApi } = await openTermsStep();
    fakeApi.setTimeoutError('POST /auctions');

    await pressButton('Save listing');

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Base price')).toHaveDisplayValue('50,000');
  });

  it('recovers a listing whose response was lost', async () => {
    const { fakeApi } = await openTermsStep();
    fakeApi.setTimeoutError('POST /auctions');
    await pressButton('Save listing');
    fakeApi.setError('PUT /vehicles/*', {
      status: 409,
      code: 'conflict',
      message: 'This vehicle is in a live auction.',
    });
    fakeApi.setResponse('POST /auctions', buildAuction());

    await pressButton('Save listing');

    const [firstRequest, secondRequest] = fakeApi.getRequests('POST /auctions');
    expect(secondRequest?.body).toEqual(firstRequest?.body);
    expect(screen.getByText('Listing is live')).toBeOnTheScreen();
  });
});
