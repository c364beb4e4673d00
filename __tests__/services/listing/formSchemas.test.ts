import {
  toInspection,
  toInspectionValues,
} from '../../../src/services/listing/inspectionForm';
import {
  createTermsSchema,
  DEFAULT_TERMS_VALUES,
} from '../../../src/services/listing/termsForm';
import {
  createVehicleSchema,
  toVehicleValues,
} from '../../../src/services/listing/vehicleForm';
import { buildMedia, buildVehicle } from '../../support/factories/vehicles';
import { TEST_TIME } from '../../support/timers';

const NOW_MS = Date.parse(TEST_TIME);
const MINUTE_MS = 60_000;

describe('vehicle', () => {
  const schema = createVehicleSchema(NOW_MS);
  const validValues = toVehicleValues(
    buildVehicle({ year: 2021, registrationYear: null }),
  );

  it.each([
    ['year', '1980', 1980],
    ['year', ' २०२७ ', 2027],
    ['kilometres', '0', 0],
    ['kilometres', '9,99,999 km', 999_999],
    ['variant', '  ', null],
  ])('reads %s %j as %j', (field, text, expectedValue) => {
    const vehicle = schema.parse({ ...validValues, [field]: text });

    expect(vehicle).toHaveProperty(field, expectedValue);
  });

  it.each([
    ['year', '1979', 'Enter a year from 1980 to 2027'],
    ['year', '2028', 'Enter a year from 1980 to 2027'],
    ['registrationYear', '2020', 'This cannot be before the model year'],
    ['kilometres', '1000000', 'Enter 0 to 9,99,999 km, with no decimals'],
    ['kilometres', '1200.50', 'Enter 0 to 9,99,999 km, with no decimals'],
    ['owners', '21', 'Enter 1 to 20 owners'],
    ['model', 'x'.repeat(81), 'Use at most 80 characters'],
  ])('rejects %s %j', (field, text, message) => {
    const { error } = schema.safeParse({ ...validValues, [field]: text });

    expect(error?.issues).toMatchObject([{ path: [field], message }]);
  });
});

describe('terms', () => {
  const schema = createTermsSchema(() => NOW_MS);
  const validValues = {
    ...DEFAULT_TERMS_VALUES,
    basePrice: '50,000',
    marketValue: '50,000',
  };

  it.each([
    ['basePrice', '999'],
    ['marketValue', '49,999'],
    ['minIncrement', '0'],
    ['startAt', { type: 'exact', timeMs: NOW_MS - 6 * MINUTE_MS }],
    ['endAt', { type: 'relative', minutes: 15 }],
  ])('rejects %s %j', (field, value) => {
    const { error } = schema.safeParse({ ...validValues, [field]: value });

    expect(error?.issues).toMatchObject([{ path: [field] }]);
  });

  it('accepts a start 5 minutes in the past', () => {
    const startAt = { type: 'exact', timeMs: NOW_MS - 5 * MINUTE_MS };

    expect(schema.safeParse({ ...validValues, startAt }).success).toBe(true);
  });
});

describe('inspection', () => {
  it('reports nothing as checked by default', () => {
    expect(toInspection(toInspectionValues({}), [])).toEqual({
      engineStarts: null,
      parts: [],
      rcStatus: null,
      loanStatus: null,
      insuranceExpiresOn: null,
      challanAmount: null,
      keyCount: null,
    });
  });

  it('distinguishes zero and false from not checked', () => {
    const inspection = { engineStarts: false, challanAmount: 0, keyCount: 0 };

    expect(toInspection(toInspectionValues(inspection), [])).toMatchObject(
      inspection,
    );
  });

  it('unlinks only the photo that was removed', () => {
    const values = toInspectionValues({
      parts: [
        { part: 'engine', grade: 'fair', mediaId: 'media-1' },
        { part: 'tyres', grade: 'poor', mediaId: 'media-2' },
      ],
    });

    const { parts } = toInspection(values, [buildMedia({ id: 'media-1' })]);

    expect(parts).toMatchObject([{ mediaId: 'media-1' }, { mediaId: null }]);
  });
});
