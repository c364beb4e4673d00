import { nameSchema } from '../../../src/utils/schemas/nameSchema';

it.each([
  [1, false],
  [2, true],
  [80, true],
  [81, false],
])(
  'validates %i code points of two UTF-16 units each as %s',
  (codePointCount, isValid) => {
    expect(nameSchema.safeParse('𠮷'.repeat(codePointCount)).success).toBe(
      isValid,
    );
  },
);
