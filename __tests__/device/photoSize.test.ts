import { calculateUploadSize } from '../../src/device/photoSize';

it.each([
  ['landscape', { width: 4032, height: 3024 }, { width: 1920, height: 1440 }],
  ['portrait', { width: 3024, height: 4032 }, { width: 1440, height: 1920 }],
])('fits a %s photo within 1920 px', (_orientation, size, expectedSize) => {
  expect(calculateUploadSize(size)).toEqual(expectedSize);
});

it('does not enlarge a small photo', () => {
  const size = { width: 640, height: 480 };

  expect(calculateUploadSize(size)).toEqual(size);
});
