import {
  parseAmount,
  parseKilometres,
} from '../../../src/utils/input/parseNumber';

describe('parseAmount', () => {
  it.each([
    '120000',
    '1,20,000',
    '120,000',
    '₹ 1,20,000',
    '₹1,20,000',
    ' 120000 ',
    '1 20 000',
    '120000.00',
    '120000.',
    'Rs. 1,20,000/-',
    '१२००००',
    '१,२०,०००',
  ])('reads %j as 120000', text => {
    expect(parseAmount(text)).toEqual({ status: 'valid', value: 1_20_000 });
  });

  it.each(['', '  ', '₹'])('reports %j as empty', text => {
    expect(parseAmount(text)).toEqual({ status: 'empty' });
  });

  it.each(['1200.50', '1200,50', '1,200.5', '1,200,50', '0.01', '१२००.५०'])(
    'reports %j as a fraction',
    text => {
      expect(parseAmount(text)).toEqual({ status: 'fraction' });
    },
  );

  it.each([
    'abc',
    '50k',
    '-500',
    '1e5',
    '1.20.000',
    '120.000',
    '50,00',
    '1200 50',
    ',500',
    '1,,000',
    '9'.repeat(20),
  ])('reports %j as invalid', text => {
    expect(parseAmount(text)).toEqual({ status: 'invalid' });
  });
});

describe('parseKilometres', () => {
  it.each([
    ['0', 0],
    ['120000', 1_20_000],
    ['1,20,000', 1_20_000],
    ['120,000', 1_20_000],
    ['120000.00', 1_20_000],
    ['18,420 km', 18_420],
    ['18420KMS', 18_420],
    ['१८४२०', 18_420],
  ])('reads %j as %d', (text, value) => {
    expect(parseKilometres(text)).toEqual({ status: 'valid', value });
  });

  it.each([
    ['', 'empty'],
    ['1200.50', 'fraction'],
    ['12 miles', 'invalid'],
  ])('reports %j as %s', (text, status) => {
    expect(parseKilometres(text)).toEqual({ status });
  });
});
