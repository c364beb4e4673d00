import { screen } from '@testing-library/react-native';

import { SEARCH_DEBOUNCE_MS } from '../../../src/hooks/forms/useDebouncedSearch';
import { buildOperator } from '../../support/factories/partners';
import type { FakeApi } from '../../support/FakeApi';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';
import {
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  pressTab,
  typeText,
} from '../../support/userActions';

const SHEET_ANIMATION_MS = 1_000;
const MAKES = ['Honda', 'Hero', 'TVS', 'Bajaj', 'Yamaha', 'KTM', 'Jawa', 'Ola'];

function getLastParams(fakeApi: FakeApi) {
  return fakeApi.getRequests('GET /auctions').at(-1)?.params;
}

async function searchAuctions(text: string) {
  await typeText('Search auctions', text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

async function renderFilterSheet() {
  const { fakeApi } = await renderApp();
  fakeApi.setResponse('GET /auction-filters', {
    makes: MAKES,
    cities: ['Pune'],
  });
  await pressButton('Sort and filter');
  return fakeApi;
}

async function applyFilters() {
  await pressButton('Show auctions');
  await advanceTime(SHEET_ANIMATION_MS);
}

describe('search', () => {
  it('sends one trimmed search after typing stops', async () => {
    const { fakeApi } = await renderApp();

    await typeText('Search auctions', 'Act');
    await searchAuctions('Activa ');

    const searches = fakeApi
      .getRequests('GET /auctions')
      .map(({ params }) => params.search);
    expect(searches).toEqual([undefined, 'Activa']);
  });

  it('keeps the search when the segment changes', async () => {
    const { fakeApi } = await renderApp();
    await searchAuctions('Activa');

    await pressTab('Upcoming');

    expect(getLastParams(fakeApi)).toMatchObject({
      status: 'scheduled',
      search: 'Activa',
    });
  });

  it('shows "No matches" in place of the empty state', async () => {
    await renderApp();

    await searchAuctions('Himalayan');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
    expect(screen.queryByText('No auctions right now')).not.toBeOnTheScreen();
  });

  it('clears the search and the filters from "No matches"', async () => {
    const fakeApi = await renderFilterSheet();
    await pressCheckbox('Honda');
    await applyFilters();
    await searchAuctions('Himalayan');

    await pressButton('Clear search and filters');

    expect(screen.getByLabelText('Search auctions')).toHaveDisplayValue('');
    expect(getLastParams(fakeApi)).toEqual(
      fakeApi.getRequests('GET /auctions')[0]?.params,
    );
  });
});

describe('filter sheet', () => {
  it('sends every selected filter', async () => {
    const fakeApi = await renderFilterSheet();
    await pressRadio('Lowest price');
    await pressSwitch('Watched only');
    await pressCheckbox('Honda');
    await pressCheckbox('Pune');
    await pressCheckbox('Electric');
    await pressRadio('Up to 20,000 km');
    await typeText('Price up to', '1,20,000');
    await typeText('Year from', '2020');

    await applyFilters();

    expect(getLastParams(fakeApi)).toMatchObject({
      sort: 'price_low',
      watched: true,
      make: ['Honda'],
      city: ['Pune'],
      fuelType: ['electric'],
      maxKilometres: 20_000,
      maxPrice: 120_000,
      minYear: 2020,
    });
  });

  it('keeps an invalid year and shows its error', async () => {
    await renderFilterSheet();
    await typeText('Year from', '21');

    await applyFilters();

    expect(screen.getByText('Enter a year such as 2021')).toBeOnTheScreen();
    expect(screen.getByLabelText('Year from')).toHaveDisplayValue('21');
  });

  it('shows the less frequent makes on request', async () => {
    await renderFilterSheet();

    await pressButton('2 more');

    expect(screen.getByRole('checkbox', { name: 'Ola' })).toBeOnTheScreen();
  });

  it('clears the selection on Reset', async () => {
    await renderFilterSheet();
    await pressCheckbox('Honda');

    await pressButton('Reset');

    expect(screen.getByRole('checkbox', { name: 'Honda' })).not.toBeChecked();
  });

  it('applies the other filters when makes and cities fail to load', async () => {
    const { fakeApi } = await renderApp();
    fakeApi.setTimeoutError('GET /auction-filters');
    await pressButton('Sort and filter');
    await pressCheckbox('Petrol');

    await applyFilters();

    expect(getLastParams(fakeApi)).toMatchObject({ fuelType: ['petrol'] });
  });

  it('offers an operator no watched filter', async () => {
    await renderApp({ partner: buildOperator() });
    await pressTab('Auctions');

    await pressButton('Sort and filter');

    expect(screen.getByText('Sort by')).toBeOnTheScreen();
    expect(screen.queryByText('Watched only')).not.toBeOnTheScreen();
  });
});

describe('filter chips', () => {
  async function renderTwoChips() {
    const fakeApi = await renderFilterSheet();
    await pressCheckbox('Honda');
    await pressCheckbox('Hero');
    await applyFilters();
    return fakeApi;
  }

  it('removes one filter and keeps the other', async () => {
    const fakeApi = await renderTwoChips();

    await pressButton('Remove Honda');

    expect(getLastParams(fakeApi)).toMatchObject({ make: ['Hero'] });
  });

  it('removes the filter from the sheet too', async () => {
    await renderTwoChips();
    await pressButton('Remove Honda');

    await pressButton('Sort and filter, 1 active');

    expect(screen.getByRole('checkbox', { name: 'Honda' })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Hero' })).toBeChecked();
  });

  it('removes every filter on "Clear all"', async () => {
    await renderTwoChips();

    await pressButton('Clear all');

    expect(screen.queryByLabelText('Active filters')).not.toBeOnTheScreen();
  });
});
