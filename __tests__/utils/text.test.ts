import { countCodePoints, getInitials } from '../../src/utils/text';

describe('countCodePoints', () => {
  it.each([
    ['', 0],
    ['Asha', 4],
    ['आशा', 3],
    ['𠮷', 1],
  ])('counts %j as %d', (text, expected) => {
    expect(countCodePoints(text)).toBe(expected);
  });
});

describe('getInitials', () => {
  it.each([
    ['Kulkarni Two Wheelers', 'KT'],
    ['  asha   kulkarni ', 'AK'],
    ['Asha', 'A'],
    ['आशा कुलकर्णी', 'आक'],
    ['', ''],
  ])('abbreviates %j as %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
